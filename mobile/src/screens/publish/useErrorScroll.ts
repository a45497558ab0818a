import { useRef, type RefCallback, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

/** The fields of each section, in screen order. */
const SECTION_FIELDS = {
  photos: ['photos'],
  product: ['title', 'categoryId'],
  price: ['priceXaf', 'unit'],
  details: ['quantity', 'unitWeightKg', 'description'],
  location: ['region', 'town', 'lat', 'lng'],
};

interface ErrorScroll {
  scrollRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  registerSection: (name: keyof typeof SECTION_FIELDS) => RefCallback<View>;
  /** `errors` is keyed by field name. */
  scrollToFirstError: (errors: object) => void;
}

export function useErrorScroll(): ErrorScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const sectionViews = useRef(new Map<string, View | null>());

  return {
    scrollRef,
    contentRef,
    registerSection: (name) => (view) => void sectionViews.current.set(name, view),
    scrollToFirstError(errors) {
      const [name] =
        Object.entries(SECTION_FIELDS).find(([, fields]) =>
          fields.some((field) => field in errors),
        ) ?? [];
      if (!name || !contentRef.current) return;
      sectionViews.current
        .get(name)
        ?.measureLayout(contentRef.current, (_x, y) =>
          scrollRef.current?.scrollTo({ y, animated: false }),
        );
    },
  };
}
