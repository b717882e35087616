import {startOfToday} from 'date-fns/startOfToday';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import {type ReactElement, useState} from 'react';

import {TextButton} from '../../../components/atoms/TextButton';
import {DatePickerDialog} from '../../../components/molecules/DatePickerDialog';
import {useStudySettings} from '../../../hooks/useStudySettings';
import {createStyles} from '../../../theme/createStyles';
import {serializeExamDate} from '../../../utils/profileOptions';

/** Opens the date picker and saves the chosen exam or interview date. */
export function SetDateButton({label}: {label: string}): ReactElement {
  const styles = useStyles();
  const {saveSettings} = useStudySettings();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <TextButton
        icon={CalendarPlus}
        color="accentText"
        label={label}
        style={styles.button}
        onPress={() => setIsPickerVisible(true)}
      />
      <DatePickerDialog
        isVisible={isPickerVisible}
        mode="date"
        value={null}
        minimumDate={startOfToday()}
        onChange={date => saveSettings({examDate: serializeExamDate(date)})}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

const useStyles = createStyles(({spacing}) => ({
  button: {alignSelf: 'flex-start', marginVertical: -spacing.md},
}));
