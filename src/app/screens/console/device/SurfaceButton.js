import {View} from 'react-native';

const ACCESSIBILITY_ACTIONS = [{name: 'activate'}];

/**
 * Presents a part of a `TouchSurface` to screen readers as a button. Other props go to the view.
 * @param {{label: string, onActivate: () => void}} props `onActivate` is called by screen readers only; touches go to the surface.
 */
export function SurfaceButton({label, onActivate, ...viewProps}) {
    return (
        <View
            accessible
            role="button"
            aria-label={label}
            tabIndex={-1}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={onActivate}
            {...viewProps}
        />
    );
}
