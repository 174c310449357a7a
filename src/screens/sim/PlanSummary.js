import { Summary } from '../../components/Facts.js';
import { Tile } from '../../components/Icon.js';
import { colors } from '../../styles/index.js';
import { selectByHash } from '../../utils/collections.js';

const CARRIER_COLORS = [
  colors.violet,
  colors.info,
  colors.accent,
  colors.plum,
  colors.teal,
  colors.navy,
  colors.body,
];

export function CarrierTile({ plan, size }) {
  const [initial] = plan.carrierName;
  const backgroundColor = selectByHash(CARRIER_COLORS, plan.carrierId);
  return <Tile text={initial} size={size} tone={{ color: colors.onDark, backgroundColor }} />;
}

export function PlanSummary({ plan, trailing }) {
  return (
    <Summary
      leading={<CarrierTile plan={plan} />}
      title={plan.name}
      detail={plan.carrierName}
      trailing={trailing}
    />
  );
}
