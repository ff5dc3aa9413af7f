import { render, screen } from "@testing-library/react-native";

import { ListCell } from "@/components/layout/ListCell";

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 60 } } };

test("sends a late layout event to the handler of the recycled cell", () => {
  const currentHandler = jest.fn();
  render(<ListCell onLayout={jest.fn()} />);
  const deliverEvent = screen.root.props.onLayout;
  screen.rerender(<ListCell onLayout={currentHandler} />);

  deliverEvent(LAYOUT_EVENT);

  expect(currentHandler).toHaveBeenCalledWith(LAYOUT_EVENT);
});

test("drops a layout event that arrives after unmounting", () => {
  const handler = jest.fn();
  render(<ListCell onLayout={handler} />);
  const deliverEvent = screen.root.props.onLayout;
  screen.unmount();

  deliverEvent(LAYOUT_EVENT);

  expect(handler).not.toHaveBeenCalled();
});
