import Svg, { Path, Rect } from 'react-native-svg';

import { colorSchemes } from '@/infrastructure/theme';

import { logoPaths } from './logoPaths';

export function Logo({ size = 72 }: { size?: number }) {
  const { primary, accent, onPrimary } = colorSchemes.light;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-20 -20 140 140">
      <Rect x={-20} y={-20} width={140} height={140} rx={34} fill={primary} />
      <Path d={logoPaths.bag} fill={accent} />
      <Path d={logoPaths.buckles} fill={onPrimary} />
    </Svg>
  );
}
