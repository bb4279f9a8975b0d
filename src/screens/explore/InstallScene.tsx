import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '@/theme';

const ROUND_LINE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

/** A phone scans a label, and a van gets its tracker. */
export function InstallScene(): ReactElement {
  return (
    <View aria-hidden>
      <Svg width="100%" height={140} viewBox="0 0 320 140">
        <Path
          d="M6 133h308"
          stroke={colors.glassEdge}
          strokeWidth={2}
          {...ROUND_LINE}
        />
        <Path
          d="M102 52c22-30 56-36 82-30"
          stroke={colors.accent}
          strokeWidth={3}
          strokeDasharray="1 8"
          {...ROUND_LINE}
        />
        <ScanningPhone />
        <Van />
        <Pin />
      </Svg>
    </View>
  );
}

function ScanningPhone(): ReactElement {
  return (
    <G>
      <Rect
        x={24}
        y={10}
        width={68}
        height={120}
        rx={13}
        fill={colors.brandDark}
        stroke={colors.mutedOnBrand}
        strokeWidth={3}
      />
      <Rect
        x={49}
        y={17}
        width={18}
        height={4}
        rx={2}
        fill={colors.glassEdge}
      />
      <Rect x={38} y={43} width={40} height={28} rx={4} fill={colors.card} />
      <Path
        d="M43 48h3v18h-3zM48 48h1v18h-1zM51 48h2v18h-2zM56 48h4v18h-4zM62 48h1v18h-1zM65 48h3v18h-3zM71 48h2v18h-2z"
        fill={colors.brand}
      />
      <Path
        d="M33 46v-4q0-5 5-5h4M74 37h4q5 0 5 5v4M83 68v4q0 5-5 5h-4M42 77h-4q-5 0-5-5v-4"
        stroke={colors.accent}
        strokeWidth={2.5}
        {...ROUND_LINE}
      />
      <Circle cx={58} cy={103} r={13} fill={colors.successBright} />
      <Path
        d="m52 103 4.5 4.5 8-9"
        stroke={colors.brand}
        strokeWidth={3}
        {...ROUND_LINE}
      />
    </G>
  );
}

function Van(): ReactElement {
  return (
    <G>
      <Path
        d="M140 56h108q8 0 13 6l19 23 13 4q7 2 7 10v14q0 6-6 6H136q-6 0-6-6V66q0-10 10-10z"
        fill={colors.card}
      />
      <Path d="M232 64h15q4 0 7 4l14 17h-36z" fill={colors.brandLight} />
      <Rect x={130} y={91} width={94} height={7} fill={colors.accent} />
      <Path
        d="M224 62v51M232 93h8"
        stroke={colors.mutedOnBrand}
        strokeWidth={2}
        {...ROUND_LINE}
      />
      <Rect x={290} y={95} width={10} height={7} rx={3} fill={colors.accent} />
      {[164, 266].map(axle => (
        <G key={axle}>
          <Circle cx={axle} cy={118} r={14} fill={colors.brandDark} />
          <Circle cx={axle} cy={118} r={6} fill={colors.mutedOnBrand} />
        </G>
      ))}
    </G>
  );
}

function Pin(): ReactElement {
  return (
    <G>
      <Circle cx={212} cy={25} r={24} fill={colors.accentHalo} />
      <Path
        d="M212 51c-8-9-15-17-15-26a15 15 0 0 1 30 0c0 9-7 17-15 26z"
        fill={colors.accent}
      />
      <Circle cx={212} cy={25} r={5.5} fill={colors.brand} />
    </G>
  );
}
