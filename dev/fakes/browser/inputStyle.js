export const inputStyle = {
  boxSizing: 'border-box',
  width: '100%',
  height: 48,
  padding: '0 12px',
  border: '1px solid GrayText',
  borderRadius: 10,
  background: 'Field',
  color: 'FieldText',
  colorScheme: 'light dark',
  font: '16px Inter-Regular, sans-serif',
};
