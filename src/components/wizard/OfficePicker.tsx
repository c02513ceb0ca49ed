import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../adapters';
import type { Office } from '../../domain/api.gen';
import { formatInlineAddress } from '../../domain/formatAddress';
import { Card, Notice, RadioRow, RowsCard, Text } from '../ui';
import { OfficeRow } from './OfficeRow';

type Props = {
  /** Nearest first. */
  offices: Office[];
  selected: Office | undefined;
  onSelect: (officeId: string) => void;
};

/** Names the office and the channel. With several offices, the user picks one. */
export function OfficePicker({ offices, selected, onSelect }: Props) {
  const { t } = useTranslation('wizard');
  const { haptics } = useAdapters();

  if (offices.length <= 1) {
    return (
      <>
        <Card isPadded={false}>
          <OfficeRow office={selected} />
        </Card>
        {!selected && <Notice tone="warning" message={t('office.noneHint')} />}
      </>
    );
  }
  return (
    <>
      <Text variant="caption" color="secondary">
        {t('office.severalHint')}
      </Text>
      <View role="radiogroup" aria-label={t('office.title')}>
        <RowsCard>
          {offices.map((office) => (
            <RadioRow
              key={office.id}
              isChecked={office === selected}
              onPress={() => {
                haptics.playSelection();
                onSelect(office.id);
              }}
            >
              <Text variant="strong">{office.name}</Text>
              <Text variant="caption" color="secondary">
                {formatInlineAddress(office.postalAddress)}
              </Text>
              <Text variant="caption" color="accent">
                {t(office.acceptsEmail ? 'office.byEmail' : 'office.byPost')}
              </Text>
            </RadioRow>
          ))}
        </RowsCard>
      </View>
    </>
  );
}
