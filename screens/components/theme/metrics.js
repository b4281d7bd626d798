export const Spacing = {xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const Radius = {small: 8, field: 12, card: 16, sheet: 24, pill: 999};

export const ControlSize = {touchTarget: 48, button: 52, border: 1.5};

export const IconSize = {xs: 14, sm: 16, md: 20, lg: 24, xl: 32, hero: 56};

export const Shadow = {
    card: '0 1px 4px rgba(5, 9, 22, 0.08)',
    floating: '0 3px 12px rgba(5, 9, 22, 0.2)'
};

export const Opacity = {pressed: 0.7, disabled: 0.45};
