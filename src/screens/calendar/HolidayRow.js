import {ListItem, useFormatters} from '../../components';

export function HolidayRow({holiday, control}) {
  const {formatDate} = useFormatters();
  return (
    <ListItem
      title={holiday.name}
      titleLines={0}
      subtitle={formatDate(holiday.date, 'weekdayLong')}
      control={control}
    />
  );
}
