import { useId } from 'react';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { usePalette } from '../hooks/useAppearance.js';
import ActionGradient from './ActionGradient.js';

/** A porch lantern, the same drawing as assets/icon.svg. */
export default function Logo({ size = 72 }) {
  const palette = usePalette();
  const gradientId = useId();
  return (
    <ActionGradient
      aria-hidden
      style={{ width: size, height: size, borderRadius: size * 0.28, boxShadow: palette.mediumShadow }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset="0" stopColor={palette.lampGlow} stopOpacity={0.75} />
            <Stop offset="1" stopColor={palette.lampGlow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={56} r={38} fill={`url(#${gradientId})`} />
        <Circle cx={50} cy={20} r={4.5} fill="none" stroke={palette.onFill} strokeWidth={3} />
        <Path
          d="M50 26 71 39H29Z"
          fill={palette.onFill}
          stroke={palette.onFill}
          strokeWidth={4}
          strokeLinejoin="round"
        />
        <Path
          d="M34 40h32l-6 34H40ZM44 81h12"
          fill="none"
          stroke={palette.onFill}
          strokeWidth={4}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        <Path d="M50 47c4 6 6.5 9 6.5 13a6.5 6.5 0 0 1-13 0c0-4 2.5-7 6.5-13Z" fill={palette.lampGlow} />
      </Svg>
    </ActionGradient>
  );
}
