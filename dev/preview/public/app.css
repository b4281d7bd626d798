@font-face {
    font-family: 'Montserrat-Medium';
    src: url('/fonts/Montserrat-Medium.ttf');
}

@font-face {
    font-family: 'Montserrat-SemiBold';
    src: url('/fonts/Montserrat-SemiBold.ttf');
}

@font-face {
    font-family: 'Montserrat-Bold';
    src: url('/fonts/Montserrat-Bold.ttf');
}

@font-face {
    font-family: 'Ionicons';
    src: url('/fonts/Ionicons.ttf');
}

@font-face {
    font-family: 'MaterialDesignIcons';
    src: url('/fonts/MaterialDesignIcons.ttf');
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
    flex-direction: column;
}

/* Phones draw no permanent scroll bar, and the app draws its own focus border. */
* {
    scrollbar-width: none;
}

input,
textarea {
    outline: none;
}
