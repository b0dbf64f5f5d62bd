import { Controller, Get, Inject } from '@nestjs/common';
import { z } from 'zod';
import { Public } from '../auth/auth.decorators.ts';
import { Returns } from '../common/route.decorators.ts';
import { CONFIG, type Config } from '../config/config.ts';

const appleAssociationSchema = z.object({
  webcredentials: z.object({ apps: z.array(z.string()) }),
});
const assetLinksSchema = z.array(
  z.object({
    relation: z.array(z.string()),
    target: z.object({
      namespace: z.string(),
      package_name: z.string(),
      sha256_cert_fingerprints: z.array(z.string()),
    }),
  }),
);

/** iOS and Android read these files before they let the app use the domain's passkeys. */
@Controller('.well-known')
export class WellKnownController {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  @Get('apple-app-site-association')
  @Public()
  @Returns(appleAssociationSchema)
  getAppleAssociation(): z.infer<typeof appleAssociationSchema> {
    return { webcredentials: { apps: [`${this.config.APPLE_TEAM_ID}.${this.config.APP_ID}`] } };
  }

  @Get('assetlinks.json')
  @Public()
  @Returns(assetLinksSchema)
  getAssetLinks(): z.infer<typeof assetLinksSchema> {
    return [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: this.config.APP_ID,
          sha256_cert_fingerprints: this.config.ANDROID_CERTIFICATE_FINGERPRINTS,
        },
      },
    ];
  }
}
