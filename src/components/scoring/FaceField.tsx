import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FACES } from '../../archery/faces';
import { getFaceName } from '../../i18n/archeryLabels';
import { SelectField } from '../SelectField';
import { FaceIcon } from './FaceSvg';

interface Props {
  value: string;
  onChange(faceCode: string): void;
}

export function FaceField({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const options = useMemo(
    () =>
      FACES.map(face => ({
        value: face.code,
        label: getFaceName(t, face),
        leading: <FaceIcon faceCode={face.code} size={32} />,
      })),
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
