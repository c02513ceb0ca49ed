import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../adapters';
import type { Office } from '../../domain/api.gen';
import { formatInlineAddress } from '../../domain/formatAddress';
import { spacing, usePalette } from '../../theme';
import { Card, CARD_PADDING, Icon, Notice, RowsCard, Text, Touchable } from '../ui';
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
            <OfficeOption
              key={office.id}
              office={office}
              isSelected={office === selected}
              onPress={() => onSelect(office.id)}
            />
          ))}
        </RowsCard>
      </View>
    </>
  );
}

type OptionProps = { office: Office; isSelected: boolean; onPress: () => void };

function OfficeOption({ office, isSelected, onPress }: OptionProps) {
  const { t } = useTranslation('wizard');
  const { haptics } = useAdapters();
  const palette = usePalette();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      style={styles.option}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? palette.icon : palette.secondary}
      />
      <View style={styles.texts}>
        <Text variant="strong">{office.name}</Text>
        <Text variant="caption" color="secondary">
          {formatInlineAddress(office.postalAddress)}
        </Text>
        <Text variant="caption" color="accent">
          {t(office.acceptsEmail ? 'office.byEmail' : 'office.byPost')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: CARD_PADDING },
  texts: { flex: 1, gap: 1 },
});
