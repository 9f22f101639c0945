import { lenient } from "./lenient";

export const SCREEN = { width: 390, height: 844 };
const ROW_HEIGHT = 64;

/** The top screen of each stack, and the tab in front. */
function childrenInView({ name, props, children }) {
  if (props.display === "none") return [];
  if (name === "RNSScreenStack") return children.slice(-1);
  return children.filter((child) => child.name !== "RNSScreen" || child.props.activityState !== 0);
}

const descendants = (view) => [view, ...childrenInView(view).flatMap(descendants)];
export const textOf = (view) => (view.name === "RCTRawText" ? view.props.text : view.children.map(textOf).join(""));

/** Nothing is laid out: what fills its parent is as large as the screen, and everything else is a row. */
const sizeOf = ({ name, props }) => [
  SCREEN.width,
  name === "RCTScrollView" || props?.flex ? SCREEN.height : ROW_HEIGHT,
];

/** A native object claims to have every key, which is how Reanimated knows not to copy it. */
const hostObject = (members) => new Proxy(members, { has: () => true });

/** Stands in for Fabric, the native half of React Native's renderer, and keeps the tree of views that it is given. */
export function createViews() {
  let roots = [];
  let deliver;
  const laidOut = new Set();
  const inView = () => roots.flatMap(descendants);
  const send = (view, type, event = {}) => deliver(view.instance(), type, { target: view.tag, ...event });

  function reportLayouts() {
    for (const view of inView().filter(({ props, tag }) => props.onLayout && !laidOut.has(tag))) {
      const [width, height] = sizeOf(view);
      laidOut.add(view.tag);
      send(view, "topLayout", { layout: { x: 0, y: 0, width, height } });
    }
  }

  const measuring = {
    measure: (view, answer) => answer(0, 0, ...sizeOf(view), 0, 0),
    measureInWindow: (view, answer) => answer(0, 0, ...sizeOf(view)),
    measureLayout: (view, _parent, _fail, answer) => answer(0, 0, ...sizeOf(view)),
    getBoundingClientRect: (view) => [0, 0, ...sizeOf(view)],
  };
  const copy = (view, props, children) => hostObject({ ...view, props: { ...view.props, ...props }, children });
  const manager = lenient({
    ...measuring,
    createNode: (tag, name, _root, props, instance) => copy({ tag, name, instance: () => instance }, props, []),
    cloneNodeWithNewProps: (view, props) => copy(view, props, [...view.children]),
    cloneNodeWithNewChildren: (view) => copy(view, {}, []),
    cloneNodeWithNewChildrenAndProps: (view, props) => copy(view, props, []),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    registerEventHandler: (handler) => (deliver = handler),
    completeRoot(_tag, set) {
      roots = set;
      setImmediate(reportLayouts);
    },
  });
  const dom = { ...measuring, linkRootNode: () => ({ tag: 1 }), isConnected: () => true, getChildNodes: () => [] };
  return { manager, dom, inView, send };
}
