import { pascalCase } from 'es-toolkit';
import {
  Align,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  type Node,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

/** Sets on `node` the React Native style that react-native-web rendered as the CSS of `element`. */
export function copyStyle(element: Element, node: Node) {
  const styleMap = element.computedStyleMap();
  const readValue = (property: string) => String(styleMap.get(property));
  const readKeyword = (property: string) => pascalCase(readValue(property));

  function readLength(property: string) {
    const value = readValue(property);
    if (value.endsWith('px')) {
      return parseFloat(value);
    }
    return value.endsWith('%') ? (value as `${number}%`) : undefined;
  }

  if (readValue('display').includes('flex')) {
    node.setFlexDirection(FlexDirection[readKeyword('flex-direction')]);
    node.setFlexWrap(Wrap[readKeyword('flex-wrap')] ?? Wrap.NoWrap);
    node.setJustifyContent(
      Justify[readKeyword('justify-content')] ?? Justify.FlexStart,
    );
    node.setAlignItems(Align[readKeyword('align-items')] ?? Align.Stretch);
    node.setAlignContent(
      Align[readKeyword('align-content')] ?? Align.FlexStart,
    );
  }
  node.setAlignSelf(Align[readKeyword('align-self')] ?? Align.Auto);
  node.setFlexGrow(Number(readValue('flex-grow')));
  node.setFlexShrink(Number(readValue('flex-shrink')));
  // `flex: 1` has a basis of 0% in CSS and of 0 points in Yoga.
  const flexBasis = readLength('flex-basis');
  node.setFlexBasis(flexBasis === '0%' ? 0 : flexBasis);
  node.setWidth(readLength('width'));
  node.setHeight(readLength('height'));
  // react-native-web renders an unset minimum as 0.
  node.setMinWidth(readLength('min-width') || undefined);
  node.setMinHeight(readLength('min-height') || undefined);
  node.setMaxWidth(readLength('max-width'));
  node.setMaxHeight(readLength('max-height'));
  node.setGap(Gutter.Row, readLength('row-gap'));
  node.setGap(Gutter.Column, readLength('column-gap'));

  const [ratioWidth, ratioHeight] = readValue('aspect-ratio').split('/');
  node.setAspectRatio(Number(ratioWidth) / Number(ratioHeight));
  if (/auto|scroll/.test(readValue('overflow'))) {
    node.setOverflow(Overflow.Scroll);
  }
  if (/absolute|fixed/.test(readValue('position'))) {
    node.setPositionType(PositionType.Absolute);
  }
  for (const side of ['top', 'right', 'bottom', 'left']) {
    const edge = Edge[pascalCase(side)];
    node.setPosition(edge, readLength(side));
    node.setMargin(edge, readLength(`margin-${side}`) ?? 'auto');
    node.setPadding(edge, readLength(`padding-${side}`));
    if (readValue(`border-${side}-style`) !== 'none') {
      node.setBorder(edge, Number(readLength(`border-${side}-width`)));
    }
  }
}
