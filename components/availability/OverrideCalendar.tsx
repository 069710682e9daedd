import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, LocaleConfig, type CalendarProps } from 'react-native-calendars';

import { Icon } from '@/components/ui/Icon';
import { colors, fontFamilies, sizes, textColors, tones } from '@/constants/theme';
import { getCalendarNames } from '@/utils/calendarNames';
import { formatIsoDate } from '@/utils/dateFormats';
import { DEVICE_LOCALE } from '@/utils/locale';

const MONDAY = 1;

LocaleConfig.locales[DEVICE_LOCALE] = getCalendarNames(DEVICE_LOCALE);
LocaleConfig.defaultLocale = DEVICE_LOCALE;

// The library's Theme type omits the stylesheet override keys that its documentation describes.
const calendarTheme: CalendarProps['theme'] & Record<`stylesheet.${string}`, object> = {
  calendarBackground: colors.page,
  monthTextColor: textColors.default,
  textSectionTitleColor: textColors.secondary,
  dayTextColor: textColors.default,
  todayTextColor: textColors.primary,
  textDisabledColor: colors.controlOutline,
  dotColor: tones.warning.fill,
  textMonthFontFamily: fontFamilies.semiBold,
  textDayHeaderFontFamily: fontFamilies.medium,
  textDayFontFamily: fontFamilies.medium,
  weekVerticalMargin: 0,
  'stylesheet.day.basic': {
    base: {
      alignSelf: 'stretch',
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
  },
};

interface OverrideCalendarProps {
  /** ISO dates that already have an override. */
  markedDates: string[];
  onSelectDate: (date: string) => void;
}

export function OverrideCalendar({
  markedDates,
  onSelectDate,
}: OverrideCalendarProps): ReactElement {
  const today = formatIsoDate(new Date());

  return (
    <Calendar
      theme={calendarTheme}
      firstDay={MONDAY}
      initialDate={today}
      minDate={today}
      hideExtraDays
      style={styles.calendar}
      disableAllTouchEventsForDisabledDays
      markedDates={Object.fromEntries(markedDates.map((date) => [date, { marked: true }]))}
      renderArrow={(direction) => (
        <Icon name={direction === 'left' ? 'chevron-back' : 'chevron-forward'} color="primary" />
      )}
      onDayPress={({ dateString }) => onSelectDate(dateString)}
    />
  );
}

const styles = StyleSheet.create({
  // Fits six weeks, so that the month arrows keep their position in the sheet.
  calendar: { minHeight: 384 },
});
