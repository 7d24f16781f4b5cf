import camelCase from 'lodash/camelCase';
import upperFirst from 'lodash/upperFirst';
import {
  Align,
  Display,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

// Inter's average advance, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.54;
const DEFAULT_FONT_SIZE = 14;
const DEFAULT_LINE_HEIGHT_RATIO = 1.2;

const KEYWORD_STYLES = {
  alignContent: ['setAlignContent', Align],
  alignItems: ['setAlignItems', Align],
  alignSelf: ['setAlignSelf', Align],
  display: ['setDisplay', Display],
  flexDirection: ['setFlexDirection', FlexDirection],
  flexWrap: ['setFlexWrap', Wrap],
  justifyContent: ['setJustifyContent', Justify],
  overflow: ['setOverflow', Overflow],
  position: ['setPositionType', PositionType],
};
const GUTTERS = { gap: Gutter.All, rowGap: Gutter.Row, columnGap: Gutter.Column };
const SIZE_PATTERN = /^(flex(Grow|Shrink|Basis)?|(min|max)?(width|height)|aspectRatio)$/i;
const BOX_PATTERN = /^(margin|padding|border(?=.*Width))(.*?)(Width)?$/;
const INSET_PATTERN = /^(top|right|bottom|left|start|end)$/;

function setStyleValue(node, name, value) {
  if (name in KEYWORD_STYLES) {
    const [setterName, keywords] = KEYWORD_STYLES[name];
    node[setterName](keywords[upperFirst(camelCase(value))]);
  } else if (name in GUTTERS) {
    node.setGap(GUTTERS[name], value);
  } else if (SIZE_PATTERN.test(name)) {
    node[`set${upperFirst(name)}`](value);
  } else if (INSET_PATTERN.test(name)) {
    node.setPosition(Edge[upperFirst(name)], value);
  } else if (BOX_PATTERN.test(name)) {
    const [, boxName, edgeName] = BOX_PATTERN.exec(name);
    node[`set${upperFirst(boxName)}`](Edge[edgeName || 'All'], value);
  }
}

/** Applies the layout properties of a flattened React Native style to a Yoga node. */
export function setNodeStyle(node, style = {}) {
  for (const [name, value] of Object.entries(style)) {
    if (value != null) setStyleValue(node, name, value);
  }
}

/** Gives a Yoga node the estimated size of `text`. */
export function setNodeText(node, text, style = {}, maxLineCount = Infinity) {
  const { fontSize = DEFAULT_FONT_SIZE, lineHeight = fontSize * DEFAULT_LINE_HEIGHT_RATIO } = style;
  const textWidth = Math.ceil(text.length * fontSize * CHARACTER_WIDTH_RATIO);
  node.setMeasureFunc((availableWidth) => {
    const width = availableWidth < textWidth ? Math.max(availableWidth, 1) : textWidth;
    const lineCount = Math.min(Math.ceil(textWidth / width) || 1, maxLineCount);
    return { width, height: lineCount * lineHeight };
  });
}
