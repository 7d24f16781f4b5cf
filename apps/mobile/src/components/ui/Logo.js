import { Circle, Path, Svg } from 'react-native-svg';

import brand from '../../config/brand.json';
import { Row } from './Layout';
import { Text } from './Text';

const { logo } = brand;

export function LogoMark({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${logo.size} ${logo.size}`}>
      <Path
        d={logo.bodyPath}
        fill="none"
        stroke={brand.ink}
        strokeWidth={logo.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle {...logo.head} fill={brand.flame} />
    </Svg>
  );
}

export function Logo() {
  return (
    <Row gap="$xs">
      <LogoMark size={28} />
      <Text variant="heading" fontFamily="$bold">
        Upcurl
      </Text>
    </Row>
  );
}
