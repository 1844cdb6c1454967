/** Colours of the handheld's plastic and rubber, which are the same in both themes. The translucent ones shade `theme.device.shell`. */
export const DEVICE_COLORS = {
    recess: '#00000020',
    recessShadow: '#00000026',
    highlight: '#FFFFFF26',
    dropShadow: '#00000038',
    speakerHole: '#0000005C',
    keyEdge: '#111015',
    keyPressed: '#34313D',
    keyText: '#F3F0EA',
    engraving: '#9A96A9',
    button: '#FF7452',
    buttonShade: '#E54A24',
    buttonEdge: '#A02F13',
    buttonText: '#3A0F04',
    lampOff: '#3A3744',
};

/** The opacity of `textPrimary` printed on the shell, where `textSecondary` has too little contrast. */
export const SHELL_TEXT_OPACITY = 0.72;
