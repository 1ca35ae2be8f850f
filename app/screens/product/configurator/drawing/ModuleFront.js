/** Each front fills `width` by `height`, with its origin at the top left. */
import { Circle, G, Path, Rect } from 'react-native-svg';
import { fixedColors } from '../../../../theme/colors.js';
import { drawingColors as colors } from '../../../../theme/drawingColors.js';
import { listCentres } from './geometry.js';

const FRAME = 26;
const FASCIA_HEIGHT = 150;

/** A plate with a diagonal sheen, in the fill of its group. */
export function Panel({ x = 0, y = 0, width, height, rx }) {
  const sheen = `M${x + width * 0.35} ${y}h${width * 0.3}l${-width * 0.25} ${height}h${-width * 0.3}z`;
  return (
    <>
      <Rect x={x} y={y} width={width} height={height} rx={rx} stroke="none" />
      <Path d={sheen} fill={colors.steelHighlight} fillOpacity={0.2} stroke="none" />
      <Rect x={x} y={y} width={width} height={height} rx={rx} fill="none" />
    </>
  );
}

function Handle({ path }) {
  return (
    <>
      <Path d={path} stroke={colors.ironLight} strokeWidth={26} />
      <Path d={path} stroke={colors.steelLight} strokeWidth={12} />
    </>
  );
}

function Oven({ width, height }) {
  const racks = [0.5, 0.66].map((ratio) => `M${width * 0.22} ${height * ratio}H${width * 0.78}`);
  return (
    <>
      <Panel width={width} height={height} rx={14} />
      <Handle path={`M${width * 0.1} ${height * 0.15}H${width * 0.9}`} />
      <Rect
        x={width * 0.16}
        y={height * 0.32}
        width={width * 0.68}
        height={height * 0.5}
        rx={24}
        fill={colors.iron}
      />
      <Path d={racks.join('')} stroke={fixedColors.accent} strokeWidth={10} />
    </>
  );
}

function Drawers({ width, height }) {
  return [0, height / 2].map((y) => (
    <G key={y}>
      <Panel y={y} width={width} height={height / 2} rx={14} />
      <Handle path={`M${width * 0.3} ${y + height * 0.14}H${width * 0.7}`} />
    </G>
  ));
}

function Doors({ width, height }) {
  const centres = listCentres(width, 400);
  const doorWidth = width / centres.length;
  return centres.map((x, index) => (
    <G key={x}>
      <Panel x={x - doorWidth / 2} width={doorWidth} height={height} rx={14} />
      <Handle
        path={`M${x + doorWidth * (index % 2 === 0 ? 0.34 : -0.34)} ${height * 0.14}v${height * 0.3}`}
      />
    </G>
  ));
}

function OpenCupboard({ width, height }) {
  return (
    <>
      <Rect width={width} height={height} rx={10} fill={colors.steelShade} />
      <Rect
        width={width}
        height={height * 0.14}
        rx={10}
        fill={colors.cavity}
        fillOpacity={0.45}
        stroke="none"
      />
      <Rect y={height * 0.82} width={width} height={height * 0.18} fill={colors.steelLight} />
    </>
  );
}

const FRONTS = { oven: Oven, drawers: Drawers, doors: Doors, open: OpenCupboard };

function Fascia({ width, hasControls }) {
  return (
    <>
      <Rect width={width} height={FASCIA_HEIGHT} fill={colors.steelLight} />
      {hasControls &&
        listCentres(width, 190).map((x) => (
          <G key={x} transform={`translate(${x} ${FASCIA_HEIGHT / 2})`}>
            <Circle r={38} fill={fixedColors.brand} stroke="none" />
            <Path d="M0 -4V-26" stroke={colors.steelHighlight} strokeWidth={10} />
          </G>
        ))}
    </>
  );
}

export function ModuleFront({ kind, width, height, hasControls }) {
  const Front = FRONTS[kind];
  const innerSize = { width: width - 2 * FRAME, height: height - FASCIA_HEIGHT - 2 * FRAME };
  const hasRoom = innerSize.width > 0 && innerSize.height > 0;
  return (
    <>
      <Panel width={width} height={height} />
      {hasRoom && <Fascia width={width} hasControls={hasControls} />}
      {hasRoom && Front && (
        <G transform={`translate(${FRAME} ${FASCIA_HEIGHT + FRAME})`}>
          <Front {...innerSize} />
        </G>
      )}
    </>
  );
}
