import { type DynamicModule, Module, type ValueProvider } from '@nestjs/common';

/** Makes the values that an entry point passes in injectable from every module. */
@Module({})
export class DependenciesModule {
  static register(providers: ValueProvider[]): DynamicModule {
    return { module: DependenciesModule, global: true, providers, exports: providers };
  }
}
