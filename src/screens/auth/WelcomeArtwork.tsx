import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

const STALK_TRANSFORMS = [
  'translate(26 440) scale(0.85)',
  'translate(366 440) scale(-1 1)',
  'translate(322 446) scale(-0.7 0.7)',
];
const GRAIN_TRANSFORMS = [
  'translate(9 -72) rotate(14)',
  'translate(15 -90) rotate(22)',
  'translate(23 -107) rotate(32)',
  'translate(34 -122) rotate(42)',
  'translate(46 -135) rotate(54)',
];
const BORDER_OFFSETS = Array.from({ length: 16 }, (_, index) => index * 26);
const BORDER_DIAMONDS = BORDER_OFFSETS.map(x => `M${x} 431l7 7-7 7-7-7z`).join(
  '',
);
const BORDER_DOTS = BORDER_OFFSETS.map(
  x => `M${x + 13} 435.5l2.5 2.5-2.5 2.5-2.5-2.5z`,
).join('');

/** A stilt house among rice fields. Its colours are the same in both themes. */
const WelcomeArtwork = () => (
  <Svg
    width="100%"
    height="100%"
    viewBox="0 0 390 450"
    preserveAspectRatio="xMidYMax slice"
    style={StyleSheet.absoluteFill}
  >
    <Defs>
      <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
        <Stop offset="0" stopColor="#0B2A5E" />
        <Stop offset="0.75" stopColor="#2F7DF0" />
      </LinearGradient>
    </Defs>
    <Rect width={390} height={450} fill="url(#sky)" />
    <Circle cx={250} cy={225} r={118} fill="#FFFFFF" opacity={0.06} />
    <Circle cx={250} cy={225} r={56} fill="#F7B928" />
    <Path
      d="M0 262c18-6 22-66 50-66s26 58 46 58 18-34 40-34 28 62 62 62c26 0 34-26 58-26s24 16 40 16c22 0 20-66 50-66 22 0 26 44 44 50v194H0z"
      fill="#1556B8"
    />
    <Path
      d="M0 300c26 0 34-34 60-34s34 46 74 46 50-14 82-14 40 12 62 12 34-30 60-30 32 22 52 24v146H0z"
      fill="#0E3F8C"
    />
    <Path d="M0 338c120-22 260-16 390 0v112H0z" fill="#35A566" />
    <Path d="M0 372c130-30 250 10 390-14v92H0z" fill="#218A50" />
    <Path d="M0 396c140 16 250-22 390-4v58H0z" fill="#146C3D" />
    <G transform="translate(112 274)">
      <Path
        d="M14 44v22M36 44v22M58 44v22M60 46l16 20"
        stroke="#6B4320"
        strokeWidth={4}
      />
      <Rect x={9} y={24} width={54} height={24} fill="#FFF3D6" />
      <Path d="M-4 27 18 0h36l22 27z" fill="#D9622B" />
      <Rect x={42} y={31} width={11} height={17} fill="#6B4320" />
      <Rect x={18} y={32} width={14} height={9} fill="#F7B928" />
    </G>
    {STALK_TRANSFORMS.map(stalkTransform => (
      <G key={stalkTransform} transform={stalkTransform}>
        <Path
          d="M0 0C2-60 8-110 52-140"
          fill="none"
          stroke="#F7B928"
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Path
          d="M0 0C-4-40-14-66-30-86-8-70 2-44 0 0zM2 0C10-30 26-50 48-60 28-42 14-24 2 0z"
          fill="#6FD695"
        />
        {GRAIN_TRANSFORMS.map(grainTransform => (
          <G key={grainTransform} transform={grainTransform}>
            <Ellipse
              cx={-7}
              cy={-6}
              rx={4.5}
              ry={10}
              transform="rotate(-26)"
              fill="#F7B928"
            />
            <Ellipse
              cx={7}
              cy={-6}
              rx={4.5}
              ry={10}
              transform="rotate(26)"
              fill="#FFD76E"
            />
          </G>
        ))}
      </G>
    ))}
    <Rect y={426} width={390} height={24} fill="#0B2A5E" />
    <Path d={BORDER_DIAMONDS} fill="none" stroke="#F7B928" strokeWidth={2} />
    <Path d={BORDER_DOTS} fill="#FFFFFF" />
  </Svg>
);

export default WelcomeArtwork;
