import { screen } from '@testing-library/react-native';

import { DISCOUNT_CODE, pois } from '../../dev/fakeBackend/pois';
import { completeSignIn } from '../accountActions';
import { openPoiDetail } from '../mapActions';
import { pressButton } from '../userActions';

test('a discount shows a guest the sign-in prompt, and its code after sign-in', async () => {
  const fixture = await openPoiDetail(pois.discount);
  expect(screen.getByText('Sign in to see the code')).toBeOnTheScreen();
  expect(screen.queryByText(DISCOUNT_CODE)).not.toBeOnTheScreen();

  await pressButton('Show discount');
  await completeSignIn(fixture);

  expect(await screen.findByText(DISCOUNT_CODE)).toBeOnTheScreen();
});
