import { fireEvent, screen } from '@testing-library/react-native';
import moment from 'moment-timezone';
import { Platform, View } from 'react-native';

export default jest.fn((props) => <View testID="system picker" {...props} />);

/**
 * Chooses `YYYY-MM-DD` or `HH:mm` in the open picker. Like the system's, it shows the clock of
 * `timeZoneName`, or else the phone's, and answers with an instant. Resolves with what it opened at.
 */
export async function turnPickerTo(choice) {
  const picker = await screen.findByTestId('system picker');
  const { mode, value, timeZoneName = process.env.TZ } = picker.props;
  const shown = moment.tz(value, timeZoneName);
  const reading = shown.format(mode === 'date' ? `[${choice}] HH:mm` : `YYYY-MM-DD [${choice}]`);
  fireEvent(picker, 'change', { type: 'set' }, moment.tz(reading, timeZoneName).toDate());
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  return shown.format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}
