/** Each string is formatted for display. */
interface ReminderValues {
  weekday: string;
  dishName: string;
  quantity: number;
  subtotal: string;
  cutoffTime: string;
}

/** The morning reminder, which the server pushes, or the app schedules on the device. */
export function formatReminder({
  weekday,
  dishName,
  quantity,
  subtotal,
  cutoffTime,
}: ReminderValues): { title: string; text: string } {
  const meal = quantity > 1 ? `${quantity} × ${dishName}` : dishName;
  return {
    title: `${weekday}'s meal`,
    text: `${meal}, ${subtotal}. Swap or skip until ${cutoffTime}.`,
  };
}
