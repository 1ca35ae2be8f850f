import { Ellipse, G, Path, Rect } from 'react-native-svg';
import { fixedColors } from '../../../../theme/colors.js';
import { drawingColors as colors } from '../../../../theme/drawingColors.js';
import { Base, BenchFrame, OverheadFittings } from './Fittings.js';
import { DEPTH_RATIO, LEG_HEIGHT, WORKTOP_THICKNESS } from './geometry.js';
import { ModuleFront } from './ModuleFront.js';
import { ModuleTop } from './ModuleTop.js';

const MIN_END_PANEL_WIDTH = 24;

function Module({ module, layout: { heightMm, depthMm, fittings, finishColor = colors.steel } }) {
  const depth = depthMm * DEPTH_RATIO;
  const size = { width: module.widthMm, height: Math.max(0, heightMm - LEG_HEIGHT - WORKTOP_THICKNESS) };
  return (
    <G transform={`translate(${module.offsetMm} ${-heightMm - depth})`}>
      <ModuleTop kind={module.top} width={module.widthMm} depth={depth} />
      <G transform={`translate(0 ${depth + WORKTOP_THICKNESS})`} fill={finishColor}>
        {module.front === 'bench' ? (
          <BenchFrame {...size} fittings={fittings} />
        ) : (
          <ModuleFront {...size} kind={module.front} hasControls={module.hasControls} />
        )}
      </G>
      <Rect
        testID="drawn-module"
        y={depth}
        width={module.widthMm}
        height={WORKTOP_THICKNESS}
        fill={colors.steelShade}
      />
    </G>
  );
}

function Equipment({ layout }) {
  const { modules, widthMm, heightMm, depthMm, endPanelWidthMm, fittings } = layout;
  const backEdge = -heightMm - depthMm * DEPTH_RATIO;
  const hasEndPanels = fittings.includes('endPanels');
  const panelWidth = Math.max(endPanelWidthMm, hasEndPanels ? MIN_END_PANEL_WIDTH : 0);
  return (
    <>
      <Ellipse
        cx={widthMm / 2}
        cy={-10}
        rx={widthMm / 2 + 90}
        ry={45}
        fill={colors.floorShadow}
        stroke="none"
      />
      <Base fittings={fittings} width={widthMm} />
      <G transform={`translate(0 ${backEdge})`}>
        <OverheadFittings fittings={fittings} width={widthMm} />
      </G>
      {modules.map((module, index) => (
        <Module key={index} module={module} layout={layout} />
      ))}
      {panelWidth > 0 &&
        [0, widthMm - panelWidth].map((x, index) => (
          <Rect
            key={index}
            x={x}
            y={backEdge}
            width={panelWidth}
            height={Math.max(0, -backEdge - LEG_HEIGHT)}
            fill={hasEndPanels ? fixedColors.brand : colors.steelShade}
          />
        ))}
      {fittings.includes('handrail') && (
        <Path
          d={`M-15 ${WORKTOP_THICKNESS / 2 - heightMm}H${widthMm + 15}`}
          stroke={colors.copper}
          strokeWidth={30}
        />
      )}
    </>
  );
}

function Vacancy({ layout: { widthMm, vacantWidthMm, heightMm }, pointMm }) {
  const gap = 4 * pointMm;
  const arm = 5 * pointMm;
  return (
    <G
      transform={`translate(${widthMm + gap} ${-heightMm})`}
      fill="none"
      stroke={fixedColors.brand}
      strokeWidth={1.5 * pointMm}
    >
      <Rect width={vacantWidthMm} height={heightMm} rx={6 * pointMm} strokeDasharray={[gap, gap]} />
      <Path d={`M${vacantWidthMm / 2 - arm} ${heightMm / 2}h${2 * arm}m${-arm} ${-arm}v${2 * arm}`} />
    </G>
  );
}

/** Draws a `layOutDrawing` result in millimetres. `pointMm` is the length of one screen point. */
export function Elevation({ layout, pointMm }) {
  return (
    <G
      fill={colors.steel}
      stroke={colors.outline}
      strokeWidth={0.7 * pointMm}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Equipment layout={layout} />
      {layout.vacantWidthMm > 0 && <Vacancy layout={layout} pointMm={pointMm} />}
    </G>
  );
}
