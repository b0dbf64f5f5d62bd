import { Inject, Injectable } from '@nestjs/common';
import { CLOCK, type Clock } from '../common/clock.ts';
import { UsersRepository } from './users.repository.ts';
import { type UpdateUserRequest, type User, userSchema } from './users.schemas.ts';

@Injectable()
export class UsersService {
  constructor(
    private readonly usersRepository: UsersRepository,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  /** Strips the fields that authentication adds to the user. */
  getUser(user: User): User {
    return userSchema.parse(user);
  }

  async updateUser(user: User, { hasTutorConsent, ...fields }: UpdateUserRequest): Promise<User> {
    const changes: Partial<User> = fields;
    if (hasTutorConsent !== undefined) {
      const consentAt = user.tutorConsentAt ?? this.clock.now().toISOString();
      changes.tutorConsentAt = hasTutorConsent ? consentAt : null;
    }
    if (Object.keys(changes).length === 0) return this.getUser(user);
    return this.usersRepository.updateUser(user.id, changes);
  }
}
