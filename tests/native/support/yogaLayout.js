import { Dimensions, StyleSheet } from 'react-native';
import { Errata, loadYoga } from 'yoga-layout/load';

import { setNodeStyle, setNodeText } from './yogaNode';

// What React Native's ScrollView adds, and its Jest mock omits.
const SCROLL_VIEW_STYLE = { flexGrow: 1, flexShrink: 1, overflow: 'scroll' };

let yoga;

export async function loadLayoutEngine() {
  yoga = await loadYoga();
}

export const getViewText = (view) =>
  typeof view === 'string' ? view : (view.children ?? []).map(getViewText).join('');

const getScrollDirection = ({ props }) => ({ flexDirection: props.horizontal ? 'row' : 'column' });

function getViewStyle(view, parent) {
  if (view.type === 'RCTScrollView') {
    return [SCROLL_VIEW_STYLE, getScrollDirection(view), view.props.style];
  }
  if (parent?.type === 'RCTScrollView') {
    return [getScrollDirection(parent), parent.props.contentContainerStyle];
  }
  const fillsWindow = !parent || view.type === 'Modal';
  return [view.props.style, fillsWindow && Dimensions.get('window')];
}

/**
 * Lays out the result of `screen.toJSON()` with Yoga, React Native's layout engine, and returns
 * `{ view, frame }` for every view in tree order. Phones use `Errata.All`, which keeps Yoga's
 * deviations from CSS. `Errata.None` follows CSS.
 */
export function computeLayout(rootView, errata = Errata.All) {
  const config = yoga.Config.create();
  config.setErrata(errata);
  const entries = [];

  function createNode(view, parent) {
    const node = yoga.Node.create(config);
    const style = StyleSheet.flatten(getViewStyle(view, parent));
    entries.push({ view, node });
    setNodeStyle(node, style);
    if (view.type === 'Text') {
      setNodeText(node, getViewText(view), style, view.props.numberOfLines);
    } else {
      view.children?.forEach((child, index) => {
        if (typeof child === 'string') throw new Error(`"${child}" is rendered outside a <Text>`);
        node.insertChild(createNode(child, view), index);
      });
    }
    return node;
  }

  const rootNode = createNode(rootView);
  rootNode.calculateLayout();
  const layout = entries.map(({ view, node }) => {
    const { left, top, width, height } = node.getComputedLayout();
    return { view, frame: { x: left, y: top, width, height } };
  });
  rootNode.freeRecursive();
  config.free();
  return layout;
}
