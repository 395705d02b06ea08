import { View } from 'react-native';

import { ShuttleLegDetails } from './ShuttleLegDetails';
import { TimelineRow } from './TimelineRow';
import { TransitLegDetails } from './TransitLegDetails';
import { WalkDetails } from './WalkDetails';
import { WaypointName } from './WaypointName';
import { buildTimeline } from '../../../utils/itineraryTimeline';

/** @param {{ trip: import('../../../utils/trip').Trip }} props */
export function Timeline({ trip }) {
  const { itinerary, origin, destination } = trip;
  return (
    <View>
      {buildTimeline(itinerary.legs).map((step, index) => (
        <TimelineRow key={index} step={step}>
          <WaypointName
            waypoint={step.waypoint}
            name={step.waypoint.endpoint.name ?? (index === 0 ? origin : destination).name}
            isBoarding={step.kind === 'ride' && !step.leg.staysOnBoard}
          />
          <StepDetails step={step} trip={trip} />
        </TimelineRow>
      ))}
    </View>
  );
}

function StepDetails({ step: { kind, leg, transfer }, trip }) {
  if (kind !== 'ride') return <WalkDetails leg={leg} transfer={transfer} />;
  if (leg.mode === 'shuttle') return <ShuttleLegDetails leg={leg} trip={trip} />;
  return <TransitLegDetails leg={leg} itinerary={trip.itinerary} />;
}
