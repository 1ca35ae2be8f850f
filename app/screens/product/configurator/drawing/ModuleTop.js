/** Each top fills `width` by `depth`, with its origin at the back left corner of the worktop. */
import { Ellipse, G, Path, Rect } from 'react-native-svg';
import { drawingColors as colors } from '../../../../theme/drawingColors.js';
import { listCentres } from './geometry.js';

const RIM = 28;

function Inset({ width, depth, fill }) {
  return (
    <Rect
      x={RIM}
      y={depth * 0.1}
      width={Math.max(0, width - 2 * RIM)}
      height={depth * 0.8}
      rx={16}
      fill={fill}
      stroke="none"
    />
  );
}

function Zones({ width, depth, children }) {
  return listCentres(width, 400).flatMap((x) =>
    [0.3, 0.7].map((row) => (
      <G
        key={`${x}-${row}`}
        transform={`translate(${x} ${depth * row}) scale(${Math.min(1, width / 400)} ${depth / 300})`}
      >
        {children}
      </G>
    )),
  );
}

function Burners(size) {
  return (
    <>
      <Inset {...size} fill={colors.iron} />
      <Zones {...size}>
        <Path d="M-155 0H155M0 -52V52" stroke={colors.outline} strokeWidth={12} />
        <Ellipse rx={92} ry={36} fill={colors.flame} stroke="none" />
        <Ellipse rx={62} ry={23} fill={colors.water} stroke="none" />
        <Ellipse rx={44} ry={15} fill={colors.iron} stroke="none" />
      </Zones>
    </>
  );
}

function Induction(size) {
  return (
    <>
      <Inset {...size} fill={colors.iron} />
      <Zones {...size}>
        <Ellipse rx={118} ry={42} fill="none" stroke={colors.heat} strokeWidth={11} />
        <Ellipse rx={58} ry={19} fill="none" stroke={colors.steelLight} strokeWidth={7} />
      </Zones>
    </>
  );
}

function SolidTop({ width, depth }) {
  const rings = [
    [0.36, colors.iron],
    [0.24, colors.ironLight],
    [0.12, colors.heat],
  ];
  return (
    <>
      <Inset width={width} depth={depth} fill={colors.ironLight} />
      {rings.map(([ratio, fill]) => (
        <Ellipse
          key={ratio}
          cx={width / 2}
          cy={depth / 2}
          rx={Math.min(width, 760) * ratio}
          ry={depth * ratio * 0.9}
          fill={fill}
          stroke="none"
        />
      ))}
    </>
  );
}

function Griddle({ width, depth }) {
  return (
    <>
      <Inset width={width} depth={depth} fill={colors.cavity} />
      <Path d={`M${RIM + 16} ${depth * 0.82}H${width - RIM - 16}`} stroke={colors.iron} strokeWidth={20} />
      {listCentres(width - 100, 260).map((x) => (
        <G key={x} transform={`translate(${x + 50} ${depth * 0.44})`} stroke="none">
          <Ellipse rx={78} ry={34} fill={colors.steelHighlight} />
          <Ellipse rx={28} ry={15} fill={colors.oil} />
        </G>
      ))}
    </>
  );
}

function Chargrill({ width, depth }) {
  const bars = listCentres(width - 2 * RIM, 58).map((x) => `M${x + RIM} ${depth * 0.1}v${depth * 0.8}`);
  return (
    <>
      <Inset width={width} depth={depth} fill={colors.heat} />
      <Path d={bars.join('')} stroke={colors.iron} strokeWidth={40} strokeLinecap="butt" />
    </>
  );
}

function Tank({ width, depth, liquid }) {
  return (
    <>
      <Inset width={width} depth={depth} fill={liquid} />
      {listCentres(width - 80, 170).map((x) => (
        <G key={x} transform={`translate(${x + 40} 0)`}>
          <Rect
            x={-58}
            y={depth * 0.2}
            width={116}
            height={depth * 0.45}
            rx={10}
            fill={colors.steelHighlight}
            fillOpacity={0.45}
            stroke={colors.ironLight}
            strokeWidth={9}
          />
          <Path d={`M0 ${depth * 0.68}V${depth}`} stroke={colors.iron} strokeWidth={24} />
        </G>
      ))}
    </>
  );
}

function BainMarie({ width, depth }) {
  const centres = listCentres(width - 2 * RIM, 220);
  const panWidth = Math.max(0, (width - 2 * RIM) / centres.length - 18);
  return centres.map((x, index) => (
    <Rect
      key={x}
      x={RIM + x - panWidth / 2}
      y={depth * 0.14}
      width={panWidth}
      height={depth * 0.72}
      rx={18}
      fill={colors.foods[index % colors.foods.length]}
    />
  ));
}

function BrattPan({ width, depth }) {
  return (
    <>
      <Inset width={width} depth={depth} fill={colors.steelShade} />
      <Path d={`M${width * 0.15} ${depth * 0.16}H${width * 0.85}`} strokeWidth={22} />
      <Path
        d={`M${width * 0.3} ${depth * 0.55}v${depth * 0.2}H${width * 0.7}v${-depth * 0.2}`}
        fill="none"
        stroke={colors.iron}
        strokeWidth={20}
      />
    </>
  );
}

const TOPS = {
  burners: Burners,
  induction: Induction,
  solidTop: SolidTop,
  griddle: Griddle,
  chargrill: Chargrill,
  fryer: (size) => <Tank {...size} liquid={colors.oil} />,
  pastaBoiler: (size) => <Tank {...size} liquid={colors.water} />,
  bainMarie: BainMarie,
  brattPan: BrattPan,
};

export function ModuleTop({ kind, width, depth }) {
  const Top = TOPS[kind];
  return (
    <>
      <Rect width={width} height={depth} fill={colors.steelLight} />
      {Top && <Top width={width} depth={depth} />}
    </>
  );
}
