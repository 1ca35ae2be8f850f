import { Circle, G, Path, Rect } from 'react-native-svg';
import { drawingColors as colors } from '../../../../theme/drawingColors.js';
import { LEG_HEIGHT, listCentres, WORKTOP_THICKNESS } from './geometry.js';
import { Panel } from './ModuleFront.js';

const SHELF_HEIGHT = 430;
const POST_WIDTH = 40;
// How far each fitting rises above the back of the worktop.
const FITTING_HEIGHTS = {
  splashback: 200,
  tap: 340,
  shelf: SHELF_HEIGHT + 140,
  salamander: SHELF_HEIGHT + 220,
};

export function getOverheadHeight(fittings) {
  return Math.max(0, ...[...fittings].map((fitting) => FITTING_HEIGHTS[fitting] ?? 0));
}

function Shelf({ left, right }) {
  return (
    <>
      {[left + 20, right - 20 - POST_WIDTH].map((x, index) => (
        <Rect
          key={index}
          x={x}
          y={-SHELF_HEIGHT}
          width={POST_WIDTH}
          height={SHELF_HEIGHT}
          fill={colors.steelShade}
        />
      ))}
      <Rect x={left} y={-SHELF_HEIGHT} width={right - left} height={36} rx={8} fill={colors.steelLight} />
    </>
  );
}

function Pans({ width }) {
  return listCentres(width, 700).map((x, index) => {
    const height = index % 2 === 0 ? 130 : 90;
    return (
      <G key={x} transform={`translate(${x - 40} ${-SHELF_HEIGHT - height})`}>
        <Path d="M90 26h110" stroke={colors.iron} strokeWidth={18} />
        <Rect x={-100} width={200} height={height} rx={20} fill={colors.copper} stroke="none" />
      </G>
    );
  });
}

function Salamander({ left, width }) {
  return (
    <G transform={`translate(${left} ${-FITTING_HEIGHTS.salamander})`}>
      <Panel width={width} height={FITTING_HEIGHTS.salamander - SHELF_HEIGHT} rx={14} />
      <Rect x={width * 0.08} y={50} width={width * 0.84} height={130} rx={12} fill={colors.iron} />
      <Path d={`M${width * 0.15} 85H${width * 0.85}`} stroke={colors.heat} strokeWidth={20} />
    </G>
  );
}

/** What stands behind and above the worktop. The origin is the worktop's back left corner. */
export function OverheadFittings({ fittings, width }) {
  const salamanderWidth = fittings.includes('salamander') ? Math.min(600, width) : 0;
  const freeWidth = width - salamanderWidth;
  const hasShelf = fittings.includes('shelf');
  return (
    <>
      {fittings.includes('splashback') && (
        <Panel y={-FITTING_HEIGHTS.splashback} width={width} height={FITTING_HEIGHTS.splashback} rx={10} />
      )}
      {(hasShelf || salamanderWidth > 0) && <Shelf left={hasShelf ? 0 : freeWidth} right={width} />}
      {hasShelf && freeWidth >= 400 && <Pans width={freeWidth} />}
      {salamanderWidth > 0 && <Salamander left={freeWidth} width={salamanderWidth} />}
      {fittings.includes('tap') && (
        <Path
          d={`M${width / 2} 10V-240a85 85 0 0 0 -170 0v40`}
          fill="none"
          stroke={colors.cavity}
          strokeWidth={26}
        />
      )}
    </>
  );
}

function Foot({ x, hasCastor }) {
  return (
    <G transform={`translate(${x} 0)`}>
      <Rect
        x={-POST_WIDTH / 2}
        y={-LEG_HEIGHT}
        width={POST_WIDTH}
        height={LEG_HEIGHT - 20}
        fill={colors.steelShade}
      />
      {hasCastor ? (
        <Circle cy={-56} r={38} fill={colors.steelLight} stroke={colors.iron} strokeWidth={36} />
      ) : (
        <Rect x={-36} y={-26} width={72} height={26} rx={8} fill={colors.ironLight} stroke="none" />
      )}
    </G>
  );
}

/** A leg at each end, and between them about one every 1,200 mm. */
function listLegPositions(width) {
  const inset = Math.min(70, width / 4);
  const centres = listCentres(width - 2 * inset, 1200);
  return [inset, ...centres.map((x) => inset + x + centres[0])];
}

export function Base({ fittings, width }) {
  if (fittings.includes('plinth')) {
    return (
      <Rect
        x={width * 0.01}
        y={-LEG_HEIGHT}
        width={width * 0.98}
        height={LEG_HEIGHT}
        fill={colors.ironLight}
        stroke="none"
      />
    );
  }
  return listLegPositions(width).map((x) => <Foot key={x} x={x} hasCastor={fittings.includes('castors')} />);
}

/** The open frame of a table, `height` high. The origin is below the left end of the worktop. */
export function BenchFrame({ fittings, width, height }) {
  const drawerWidth = Math.min(450, width * 0.6);
  return (
    <>
      {fittings.includes('undershelf') && (
        <G transform={`translate(${width * 0.04} ${height - 190})`}>
          <Rect width={width * 0.92} height={120} fill={colors.steelLight} />
          <Rect y={120} width={width * 0.92} height={WORKTOP_THICKNESS} fill={colors.steel} />
        </G>
      )}
      {listLegPositions(width).map((x) => (
        <Rect key={x} x={x - POST_WIDTH / 2} width={POST_WIDTH} height={height} fill={colors.steel} />
      ))}
      {fittings.includes('drawers') && (
        <G transform={`translate(${(width - drawerWidth) / 2} 0)`}>
          <Panel width={drawerWidth} height={150} rx={8} />
          <Path
            d={`M${drawerWidth * 0.3} 70H${drawerWidth * 0.7}`}
            stroke={colors.ironLight}
            strokeWidth={18}
          />
        </G>
      )}
    </>
  );
}
