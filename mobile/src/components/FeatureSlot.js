import { useAvailableFeatures } from '../hooks/useFeatures.js';

/** Renders, with the given props, the component that each available feature registers under `slots[name]`. */
export default function FeatureSlot({ name, ...slotProps }) {
  return useAvailableFeatures().map(({ id, slots }) => {
    const SlotContent = slots[name];
    return SlotContent && <SlotContent key={id} {...slotProps} />;
  });
}
