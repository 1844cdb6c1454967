@font-face {
    font-family: 'JetBrainsMono-Regular';
    src: url('../../assets/fonts/JetBrainsMono-Regular.ttf');
}

@font-face {
    font-family: 'JetBrainsMono-Bold';
    src: url('../../assets/fonts/JetBrainsMono-Bold.ttf');
}

@font-face {
    font-family: 'Silkscreen-Regular';
    src: url('../../assets/fonts/Silkscreen-Regular.ttf');
}

/* Inter stands in for the phone's system font, under a family name from React Native for Web's default stack. */
@font-face {
    font-family: 'Segoe UI';
    font-weight: 400;
    src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}

@font-face {
    font-family: 'Segoe UI';
    font-weight: 600;
    src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

@font-face {
    font-family: 'Segoe UI';
    font-weight: 700;
    src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}

html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: hidden;
}

#root {
    display: flex;
}

/* As on the phone, a text field draws its own focus state and an icon keeps its size in a row. */
input,
textarea,
[tabindex='-1'] {
    outline: none;
}

svg {
    flex-shrink: 0;
}
