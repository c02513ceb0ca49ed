import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

type Props = { rowCount?: number; hasThumbnails?: boolean };

/** The placeholder of a list of cards, with the height of a parcel row. */
export function ListSkeleton({ rowCount = 3, hasThumbnails = true }: Props) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          {hasThumbnails && <Skeleton width={52} height={52} />}
          <View style={styles.texts}>
            <Skeleton width="70%" />
            <Skeleton width="45%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 13 },
  texts: { flex: 1, gap: spacing.sm },
});
