import {
  createContext,
  type ReactElement,
  type RefObject,
  use,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Dimensions, View, type ViewInstance, type ViewProps } from 'react-native';

/** The share of the window's height that is left above the error, for the field it belongs to. */
const FIELD_CLEARANCE_RATIO = 0.25;

const ErrorViewsContext = createContext<Set<ViewInstance> | null>(null);

type ScrollToView = (view: ViewInstance, clearance: number) => Promise<void>;

const ScrollToViewContext = createContext<ScrollToView | null>(null);

/** Returns a function that scrolls the enclosing area until `view` is `clearance` below its top. */
export function useScrollToView(): ScrollToView | null {
  return use(ScrollToViewContext);
}

const mountedScrollFunctions = new Set<() => Promise<void>>();

/** Scrolls each mounted form to its topmost `FieldError`. Call it once the errors have rendered. */
export function scrollToFirstError(): void {
  for (const scroll of mountedScrollFunctions) void scroll();
}

/** Returns the ref that makes a view, while `isShown`, an error of the enclosing `ErrorScrollArea`. */
export function useErrorViewRef(isShown: boolean): RefObject<ViewInstance | null> {
  const errorViews = use(ErrorViewsContext);
  const ref = useRef<ViewInstance>(null);
  useEffect(() => {
    const view = ref.current;
    if (!isShown || !view) return undefined;
    errorViews?.add(view);
    return () => void errorViews?.delete(view);
  }, [errorViews, isShown]);
  return ref;
}

function measureTop(view: ViewInstance, container: ViewInstance): Promise<number> {
  return new Promise((resolve) => view.measureLayout(container, (_left, top) => resolve(top)));
}

interface ErrorScrollAreaProps extends ViewProps {
  scrollRef: RefObject<{ scrollTo(offset: { y: number }): void } | null>;
}

/** The only child of the scroll view `scrollRef`. */
export function ErrorScrollArea({ scrollRef, ...viewProps }: ErrorScrollAreaProps): ReactElement {
  const containerRef = useRef<ViewInstance>(null);
  const [errorViews] = useState(() => new Set<ViewInstance>());

  useEffect(() => {
    async function scroll(): Promise<void> {
      const container = containerRef.current;
      if (!container || errorViews.size === 0) return;
      const tops = await Promise.all([...errorViews].map((view) => measureTop(view, container)));
      const clearance = Dimensions.get('window').height * FIELD_CLEARANCE_RATIO;
      scrollRef.current?.scrollTo({ y: Math.max(Math.min(...tops) - clearance, 0) });
    }
    mountedScrollFunctions.add(scroll);
    return () => void mountedScrollFunctions.delete(scroll);
  }, [errorViews, scrollRef]);

  async function scrollToView(view: ViewInstance, clearance: number): Promise<void> {
    if (!containerRef.current) return;
    const top = await measureTop(view, containerRef.current);
    scrollRef.current?.scrollTo({ y: Math.max(top - clearance, 0) });
  }

  return (
    <ErrorViewsContext value={errorViews}>
      <ScrollToViewContext value={scrollToView}>
        {/* Android cannot measure against a view that it has flattened. */}
        <View {...viewProps} ref={containerRef} collapsable={false} />
      </ScrollToViewContext>
    </ErrorViewsContext>
  );
}
