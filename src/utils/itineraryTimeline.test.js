import { buildTimeline } from './itineraryTimeline';
import { formatTime } from './tokyoTime';
import { itineraries } from '../../dev/fakeBackend/itineraries';
import { createTrainLeg } from '../../dev/fakeBackend/itineraryFixtures';

const [trainLeg, walkLeg, busLeg] = itineraries.trainAndBus.legs;

function formatSteps(legs) {
  return buildTimeline(legs)
    .map(({ kind, waypoint }) => `${formatTime(waypoint.expectedMs)} ${kind}`)
    .join(', ');
}

test('a walk between rides starts at the arrival', () => {
  expect(formatSteps([trainLeg, walkLeg, busLeg])).toBe(
    '9:57 ride, 10:41 walk, 10:50 ride, 10:57 arrival',
  );
});

test('a change without a walk still shows the arrival', () => {
  expect(formatSteps([trainLeg, busLeg])).toBe(
    '9:57 ride, 10:41 transfer, 10:50 ride, 10:57 arrival',
  );
});

test('staying on board is not a transfer', () => {
  const throughLeg = createTrainLeg('10:42', '11:00', { staysOnBoard: true });

  expect(formatSteps([trainLeg, throughLeg])).toBe('9:57 ride, 10:42 ride, 11:00 arrival');
});

test.each([
  [180, { status: 'comfortable', spareMin: 4 }],
  [240, { status: 'tight', spareMin: 3 }],
  [420, { status: 'tight', spareMin: 0 }],
  [450, { status: 'missed', spareMin: -1 }],
])(
  'a delay of %d s before a transfer with 7 spare minutes gives %o',
  (arrivalDelaySec, expected) => {
    const [, walkStep] = buildTimeline([{ ...trainLeg, arrivalDelaySec }, walkLeg, busLeg]);

    expect(walkStep.transfer).toEqual(expected);
  },
);

test('a change to the shuttle is never tight', () => {
  const [, transferStep] = buildTimeline(itineraries.trainAndShuttle.legs);

  expect(transferStep).toMatchObject({ kind: 'transfer', transfer: undefined });
});
