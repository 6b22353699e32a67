export const JOINT_WIDTHS_MM = [0, 1, 2, 3, 5, 8];

export const JOINT_COLOURS = {
  white: { label: 'White', hex: '#F2F0EB' },
  ivory: { label: 'Ivory', hex: '#D9D2C3' },
  beige: { label: 'Beige', hex: '#B8A588' },
  grey: { label: 'Grey', hex: '#96958F' },
  charcoal: { label: 'Charcoal', hex: '#3D3D3F' },
  brown: { label: 'Brown', hex: '#63482F' },
};
