// Xcode and Gradle run this before a release build, with `ios` or `android` as the argument.
import { z } from 'zod';
import { settings } from '../../app.json';

const requiredText = z.string().min(1, 'must be set');
const httpsUrl = z.url({ protocol: /^https$/, error: 'must be an https URL' });

const PLATFORM_SCHEMAS = {
  ios: z.object({
    developmentTeam: requiredText,
    googleClientId: requiredText,
  }),
  android: z.object({
    appleServicesId: requiredText,
    appleRedirectUri: httpsUrl,
  }),
};

const platform = z.enum(['ios', 'android']).parse(process.argv[2]);
const result = z
  .object({
    settings: z.object({
      apiUrl: httpsUrl,
      googleWebClientId: requiredText,
      [platform]: PLATFORM_SCHEMAS[platform],
    }),
    ENTRY_FILE: z.literal('index.js', 'must be unset or index.js').optional(),
  })
  .safeParse({ settings, ENTRY_FILE: process.env.ENTRY_FILE });

if (!result.success) {
  console.error(
    `error: app.json or the environment is not ready for a release\n${z.prettifyError(result.error)}`,
  );
  process.exitCode = 1;
}
