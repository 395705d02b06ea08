import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { radii, sizes, spacing } from '../../../styles/spacing';

const CARD_COUNT = 4;

export function ResultsSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={sizes.touchTarget} radius={radii.field} />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Row isSpread>
            <SkeletonBlock width={130} height={22} />
            <SkeletonBlock width={60} height={16} />
          </Row>
          <Row>
            <SkeletonBlock width={84} height={26} />
            <SkeletonBlock width={60} height={26} />
          </Row>
          <SkeletonBlock width="60%" height={12} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.large },
});
