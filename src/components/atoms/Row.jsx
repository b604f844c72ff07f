import { Stack } from './Stack';

/** A horizontal Stack whose children are centered vertically. */
export function Row({ gap = 'sm', align = 'center', justify, wrap, style, ...stackProps }) {
  const layout = {
    flexDirection: 'row',
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <Stack gap={gap} align={align} style={[layout, style]} {...stackProps} />;
}
