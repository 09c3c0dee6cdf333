import type { TFunction } from 'i18next';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Face } from '../../archery/face';
import { FACES } from '../../archery/faces';
import { getFaceName } from '../../i18n/archeryLabels';
import type { PickerOption } from '../PickerSheet';
import { SelectField } from '../SelectField';
import { FaceIcon } from './FaceSvg';

interface Props {
  value: string;
  onChange(faceCode: string): void;
}

export function createFaceOption(
  t: TFunction,
  face: Face,
): PickerOption<string> {
  return {
    value: face.code,
    label: getFaceName(t, face),
    leading: <FaceIcon faceCode={face.code} size={32} />,
  };
}

export function FaceField({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const options = useMemo(
    () => FACES.map(face => createFaceOption(t, face)),
    [t],
  );
  return (
    <SelectField
      label={t('train.setup.face')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
