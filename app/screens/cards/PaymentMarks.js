import { Ionicons } from '@react-native-vector-icons/ionicons';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { paymentColors } from '../../theme/paymentColors.js';
import { createStyles } from '../../theme/theme.js';

const MARK_SIZE = { width: 48, height: 32 };

const METHOD_ICONS = {
  card: { name: 'card-outline' },
  applePay: { name: 'wallet-outline' },
  paypal: { name: 'logo-paypal', color: paymentColors.paypal },
  payLater: { name: 'time-outline' },
  purchaseOrder: { name: 'document-text-outline' },
  lease: { name: 'calendar-outline' },
};

function OverlappingDiscs({ left, overlap, right }) {
  return (
    <>
      <Circle cx={18} cy={16} r={10} fill={left} />
      <Circle cx={30} cy={16} r={10} fill={right} />
      <Path d="M24 8a10 10 0 0 1 0 16a10 10 0 0 1 0-16z" fill={overlap} />
    </>
  );
}

const BRAND_DRAWINGS = {
  visa: (
    <Path
      d="M7.5 11l2.8 9.4L16 11M20.2 11l-2.2 10M30 12.5c-4.6-1.7-7.4 1.3-4 3.2c3.9 2.1 1.4 5.5-4 3.7M31 21l5.7-9.4L39.5 21M33 18.3h5.5"
      fill="none"
      stroke={paymentColors.visa}
      strokeWidth={2.6}
      strokeLinejoin="bevel"
    />
  ),
  mastercard: <OverlappingDiscs {...paymentColors.mastercard} />,
  maestro: <OverlappingDiscs {...paymentColors.maestro} />,
  amex: (
    <>
      <Rect {...MARK_SIZE} fill={paymentColors.amex} />
      <Path
        d="M6 20.5l3.7-8.5l3.7 8.5M7.5 18h4.5M16 20.5v-8.5l3.7 7.5l3.7-7.5v8.5M32.5 12.4h-5.5v7.2h5.5M27 16h5M34.5 11.7l7 8.6M41.5 11.7l-7 8.6"
        fill="none"
        stroke={paymentColors.markBackground}
        strokeWidth={1.9}
        strokeLinejoin="bevel"
      />
    </>
  ),
};

export function MethodMark({ method }) {
  return (
    <View aria-hidden style={useStyles().mark}>
      <Ionicons size={20} color={paymentColors.markContent} {...METHOD_ICONS[method]} />
    </View>
  );
}

/** A brand without a drawing gets the plain card icon. */
export function CardBrandMark({ brand }) {
  const styles = useStyles();
  if (!BRAND_DRAWINGS[brand]) return <MethodMark method="card" />;
  return (
    <View aria-hidden style={styles.mark}>
      <Svg {...MARK_SIZE} viewBox="0 0 48 32" style={styles.drawing}>
        {BRAND_DRAWINGS[brand]}
      </Svg>
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  mark: {
    ...MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: paymentColors.markBorder,
    backgroundColor: paymentColors.markBackground,
  },
  drawing: { flexShrink: 0 },
}));
