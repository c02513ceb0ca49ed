import { useTranslation } from 'react-i18next';

import type { Office } from '../../domain/api.gen';
import { ListRow, type ListRowProps } from '../ui';

type Props = Pick<ListRowProps, 'onPress'> & {
  /** Undefined when the directory lists no office for the commune. */
  office: Office | undefined;
};

export function OfficeRow({ office, onPress }: Props) {
  const { t } = useTranslation('wizard');
  return (
    <ListRow
      icon="bank-outline"
      title={office?.name ?? t('office.none')}
      subtitle={t(office?.acceptsEmail ? 'office.byEmail' : 'office.byPost')}
      onPress={onPress}
    />
  );
}
