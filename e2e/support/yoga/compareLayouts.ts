// Runs in the page.
import { Errata, loadYoga, MeasureMode, type Node } from 'yoga-layout/load';
import { copyStyle } from './yogaStyle';

// Covers rounding, and text baselines, which yoga-layout cannot be given.
const TOLERANCE_PX = 4;

// Drawings, and the browser's stand-ins for the map, the camera and the time picker.
const FOREIGN_CONTENT_SELECTOR = 'svg, [class]:not([class*=css-])';

interface Box {
  element: Element;
  width: number;
  height: number;
  children: Box[];
}

function isText(element: Element) {
  return (
    element.matches('[dir]:not(input, textarea)') &&
    !getComputedStyle(element).display.includes('flex')
  );
}

function readBox(element: Element): Box {
  // Unlike the bounding rectangle, the computed size ignores transforms.
  const { width, height } = getComputedStyle(element);
  const isLeaf = isText(element) || element.matches(FOREIGN_CONTENT_SELECTOR);
  return {
    element,
    width: parseFloat(width),
    height: parseFloat(height),
    children: (isLeaf ? [] : [...element.children]).flatMap(readRenderedBoxes),
  };
}

function readRenderedBoxes(element: Element): Box[] {
  const { display } = getComputedStyle(element);
  if (display === 'contents') {
    return [...element.children].flatMap(readRenderedBoxes);
  }
  return display === 'none' ? [] : [readBox(element)];
}

function measureText(element: Element, width: number, mode: MeasureMode) {
  const copy = element.cloneNode(true) as HTMLElement;
  Object.assign(copy.style, {
    position: 'fixed',
    inset: 'auto',
    padding: 0,
    border: 0,
    width: 'max-content',
    height: 'auto',
    minWidth: 0,
    minHeight: 0,
    // Yoga's floats can fall a fraction short of the width that was just measured.
    maxWidth: mode === MeasureMode.Undefined ? 'none' : `${width + 0.01}px`,
  });
  const size = document.body.appendChild(copy).getBoundingClientRect();
  copy.remove();
  return { width: size.width, height: size.height };
}

/** Describes the innermost boxes whose size differs from their node's. */
function listDifferences(box: Box, node: Node): string[] {
  const childDifferences = box.children.flatMap((child, index) =>
    listDifferences(child, node.getChild(index)),
  );
  const { width, height } = node.getComputedLayout();
  const distance = Math.max(
    Math.abs(width - box.width),
    Math.abs(height - box.height),
  );
  if (childDifferences.length > 0 || distance <= TOLERANCE_PX) {
    return childDifferences;
  }
  let labeledElement = box.element;
  while (!labeledElement.textContent) {
    labeledElement = labeledElement.parentElement;
  }
  return [
    `"${labeledElement.textContent.slice(0, 40)}": ${Math.round(box.width)}x${Math.round(box.height)} in CSS, ${Math.round(width)}x${Math.round(height)} in Yoga`,
  ];
}

/** Lays out the open dialog, or else the app, with Yoga, and lists the sizes that differ from the browser's. */
export async function compareLayouts() {
  const yoga = await loadYoga();
  const config = yoga.Config.create();
  // React Native's default.
  config.setErrata(Errata.All);
  config.setPointScaleFactor(0);

  function createNode({ element, height, children }: Box): Node {
    const node = yoga.Node.create(config);
    copyStyle(element, node);
    if (isText(element)) {
      node.setMeasureFunc((width, mode) => measureText(element, width, mode));
    } else if (element.matches('input, textarea')) {
      node.setHeight(height);
    }
    children.forEach((child, index) =>
      node.insertChild(createNode(child), index),
    );
    return node;
  }

  const rootBox = readBox(
    document.querySelector('[role=dialog]') ?? document.getElementById('root'),
  );
  // Text and inputs shrink by default in CSS, and not in Yoga.
  const defaultStyle = document.head.appendChild(
    document.createElement('style'),
  );
  defaultStyle.textContent = '@layer { * { flex-shrink: 0 } }';
  const rootNode = createNode(rootBox);
  defaultStyle.remove();
  rootNode.setWidth(rootBox.width);
  rootNode.setHeight(rootBox.height);
  rootNode.calculateLayout(rootBox.width, rootBox.height);
  return listDifferences(rootBox, rootNode);
}
