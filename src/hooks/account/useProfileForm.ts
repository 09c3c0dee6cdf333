import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { profileSchema } from '../../contract/users';
import { useUser } from '../useAccount';
import { useSchemaForm } from '../useSchemaForm';

const profileFormSchema = profileSchema.pick({
  displayName: true,
  role: true,
  bowType: true,
});

export type ProfileForm = UseFormReturn<z.infer<typeof profileFormSchema>>;

export function useProfileForm(): ProfileForm {
  const { displayName, role, bowType } = useUser().user;
  return useSchemaForm(profileFormSchema, { displayName, role, bowType });
}
