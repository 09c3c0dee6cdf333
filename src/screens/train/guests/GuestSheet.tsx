import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FACES } from '../../../archery/faces';
import { BowTypeField } from '../../../components/BowTypeField';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormFields';
import { Columns } from '../../../components/Row';
import { createFaceOption } from '../../../components/scoring/FaceField';
import { SelectField } from '../../../components/SelectField';
import { Sheet } from '../../../components/Sheet';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import {
  guestSetupSchema,
  type GuestSetup,
} from '../../../transfer/guestCards';

const NEW_GUEST: GuestSetup = { name: '', bowType: 'recurve', faceCode: null };

interface Props {
  /** Undefined for a new guest. */
  guest: GuestSetup | undefined;
  canChooseFace: boolean;
  onSave(guest: GuestSetup): void;
  onRemove(): void;
  onClose(): void;
}

export function GuestSheet({
  guest,
  canChooseFace,
  onSave,
  onRemove,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(guestSetupSchema, guest ?? NEW_GUEST);
  const { bowType, faceCode } = form.watch();
  const faceOptions = useMemo(
    () => [
      { value: null, label: t('transfer.guests.standardFace') },
      ...FACES.map(face => createFaceOption(t, face)),
    ],
    [t],
  );

  return (
    <Sheet
      title={t('transfer.guests.sheetTitle')}
      onClose={onClose}
      footer={
        <Columns>
          {guest && (
            <Button
              variant="secondary"
              label={t('transfer.guests.remove')}
              onPress={onRemove}
            />
          )}
          <Button
            label={t('common.done')}
            onPress={form.handleSubmit(onSave)}
          />
        </Columns>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('transfer.guests.name')}
        autoCapitalize="words"
      />
      <BowTypeField
        value={bowType}
        onChange={value => form.setValue('bowType', value)}
      />
      {canChooseFace && (
        <SelectField<string | null>
          label={t('train.setup.face')}
          options={faceOptions}
          value={faceCode}
          onChange={value => form.setValue('faceCode', value)}
        />
      )}
    </Sheet>
  );
}
