import {StyleSheet} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';

const GRID_WIDTH = 40;
const GRID_HEIGHT = 32;
const INK_COLORS = {W: '#FFFFFF', Y: '#FFAA00', B: '#55AAFF', P: '#FF5555', G: '#55FF55'};

const DRAWINGS = {
    game: {
        background: '#005555',
        left: 4,
        top: 4,
        bitmap: `
            WWW..WWWW..WW..WWW..W...W
            W..W.W....W..W.W..W..W.W.
            WWW..WWW..WWWW.W..W...W..
            W.W..W....W..W.W..W...W..
            W..W.WWWW.W..W.WWW....W..
            .........................
            .........................
            WWWW.....................
            WWWW.....................
            WWWW.....................
            WWWW.....................
            WWWW.....................`,
    },
    tool: {
        background: '#000055',
        left: 14,
        top: 10,
        bitmap: `
            .........PP.
            ........PPPP
            .......WWPPP
            ......YYWWP.
            .....YYYYW..
            ....YYYYY...
            ...YYYYY....
            ..YYYYY.....
            .WYYYY......
            .WWYY.......
            BWWW........
            BB..........`,
    },
    asset: {
        background: '#550055',
        left: 12,
        top: 9,
        bitmap: `
            .PP.PP....YYY..
            PPPPPPP..YWYYY.
            PPPPPPP..YWYYY.
            .PPPPP...YYYYY.
            ..PPP....YYYYY.
            ...P......YYY..
            ...............
            ...............
            ...G......BBBBB
            ..GGG.....B...B
            .GGGGG....B...B
            GGGGGGG...B...B
            ...Y....BBB.BBB
            ...Y....BBB.BBB`,
    },
};

function buildInkPaths({bitmap, left, top}) {
    const pathsByInk = {};
    for (const [y, row] of bitmap.trim().split(/\s+/).entries()) {
        for (const run of row.matchAll(/([A-Z])\1*/g)) {
            const [{length}, ink] = run;
            pathsByInk[ink] = `${pathsByInk[ink] ?? ''}M${left + run.index} ${top + y}h${length}v1h-${length}z`;
        }
    }
    return Object.entries(pathsByInk);
}

/**
 * The picture of a program that has no thumbnail. It fills its parent.
 * @param {{kind: 'game' | 'tool' | 'asset'}} props
 */
export function PlaceholderThumbnail({kind}) {
    const drawing = DRAWINGS[kind];

    return (
        <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${GRID_WIDTH} ${GRID_HEIGHT}`} preserveAspectRatio="none" style={StyleSheet.absoluteFill}>
            <Rect width={GRID_WIDTH} height={GRID_HEIGHT} fill={drawing.background} />
            {buildInkPaths(drawing).map(([ink, path]) => (
                <Path key={ink} d={path} fill={INK_COLORS[ink]} />
            ))}
        </Svg>
    );
}
