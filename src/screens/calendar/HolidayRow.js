import {ListItem, useFormatters} from '../../components';

export function HolidayRow({holiday, control}) {
  const {formatDateTitle} = useFormatters();
  return (
    <ListItem
      title={holiday.name}
      titleLines={0}
      subtitle={formatDateTitle(holiday.date, 'weekdayLong')}
      control={control}
    />
  );
}
