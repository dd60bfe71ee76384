import { Box, Button, IconButton, Typography } from '@mui/material';
import { mondayOf } from '@university-staff/core/calendar';
import { Day } from '@university-staff/core/contract';
import { menuDates, MenuInput, type MenuWeek } from '@university-staff/core/menu';
import { DateInput, NumberInput, TextInput, useTranslate } from 'react-admin';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useFormats } from '../platform/clock';
import { Icon } from '../ui/Icon';
import type { Kind } from './kind';

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday'] as const;

/** Monday to Friday of the week that holds a typed day, or none while that is not a date. */
const datesAround = (day: unknown) => {
  const typed = Day.safeParse(day);
  return typed.success ? menuDates(mondayOf(typed.data)) : [];
};

function DayOfMenu({ index }: { index: number }) {
  const translate = useTranslate();
  const formats = useFormats();
  const date = datesAround(useWatch({ name: 'weekStart' }))[index];
  const source = `days.${index}.dishes`;
  const { fields, append, remove } = useFieldArray({ name: source });
  const title = date ? formats.day(date) : translate(`menu.${WEEKDAYS[index]}`);
  return (
    <Box role="group" aria-label={title} sx={{ py: 1.5, borderTop: 1, borderColor: 'divider' }}>
      <Typography variant="h2">{title}</Typography>
      {fields.map(({ id }, position) => (
        <Box key={id} sx={{ display: 'grid', gridTemplateColumns: '1fr 7.5em auto', gap: 1, mt: 1 }}>
          <TextInput source={`${source}.${position}.name`} label="fields.dish" helperText={false} />
          <NumberInput source={`${source}.${position}.price`} helperText={false} />
          <IconButton
            aria-label={translate('menu.removeDish')}
            sx={{ mt: 0.75 }}
            onClick={() => remove(position)}
          >
            <Icon name="close-outline" />
          </IconButton>
        </Box>
      ))}
      <Button startIcon={<Icon name="add-outline" />} onClick={() => append({ name: '', price: null })}>
        {translate('menu.addDish')}
      </Button>
    </Box>
  );
}

/** The form always has the five days, and takes their dates from the week. */
export const menus: Kind<MenuWeek> = {
  icon: 'restaurant-outline',
  schema: MenuInput,
  titleOf: ({ siteName }) => siteName,
  detailsOf: ({ weekStart }, say) => [say.day(weekStart)],
  inputs: (
    <>
      <TextInput source="siteName" helperText="hints.sameName" />
      <DateInput source="weekStart" helperText="hints.weekStart" />
      {WEEKDAYS.map((weekday, index) => (
        <DayOfMenu key={weekday} index={index} />
      ))}
    </>
  ),
  toForm: (menu) => ({
    ...menu,
    days: menuDates(menu.weekStart).map(
      (date) => menu.days.find((day) => day.date === date) ?? { date, dishes: [] },
    ),
  }),
  fromForm(values) {
    const dates = datesAround(values.weekStart);
    const days = dates.map((date, index) => ({ date, dishes: values.days?.[index]?.dishes ?? [] }));
    return { ...values, weekStart: dates[0] ?? values.weekStart, days };
  },
};
