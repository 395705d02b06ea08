import { renderTicketDisplay } from '../../../../test/ticketActions';
import { advanceTime } from '../../../../test/userActions';

const mockOnTextRender = jest.fn();

// Every screen and card draws text, so profiling AppText shows which of them rendered.
jest.mock('../../../components/AppText', () => {
  const { Profiler } = require('react');
  const { AppText } = jest.requireActual('../../../components/AppText');
  return {
    AppText: (props) => (
      <Profiler id="AppText" onRender={() => mockOnTextRender(props.children)}>
        <AppText {...props} />
      </Profiler>
    ),
  };
});

test('a clock tick renders only the clock', async () => {
  await renderTicketDisplay();
  await advanceTime(1_000);
  mockOnTextRender.mockClear();

  await advanceTime(1_000);

  expect(mockOnTextRender.mock.calls.flat()).toEqual(['5/1', '09:41:02']);
});
