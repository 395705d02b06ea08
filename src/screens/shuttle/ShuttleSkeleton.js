import { Skeleton, SkeletonBlock, SkeletonRows } from '../../components/Skeleton';
import { radii } from '../../styles/spacing';

/** A map above rows, which is the shape of both shuttle screens. */
export function ShuttleSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={190} radius={radii.card} />
      <SkeletonRows rowCount={3} />
      <SkeletonBlock width="55%" height={38} radius={radii.card} />
    </Skeleton>
  );
}
