import {
    ArrowLeftRight,
    Binary,
    Blocks,
    BookOpen,
    Box,
    Brush,
    Bug,
    Calculator,
    CircleAlert,
    Cpu,
    Gamepad2,
    Gauge,
    Ghost,
    Grid3x3,
    List,
    Map as MapIcon,
    MemoryStick,
    Monitor,
    Music,
    Palette,
    Quote,
    Save,
    Split,
    TriangleAlert,
    Type,
    Volume2,
    Wrench,
} from 'lucide-react-native';

const ICONS_BY_PAGE_ID = {
    'text-commands': Type,
    'sprite-commands': Ghost,
    'background-commands': Grid3x3,
    'screen-commands': Monitor,
    'input-commands': Gamepad2,
    'sound-commands': Volume2,
    'flow-commands': Split,
    'variable-commands': Box,
    'subprogram-commands': Blocks,
    'data-commands': List,
    'math-commands': Calculator,
    'string-commands': Quote,
    'memory-commands': MemoryStick,
    'file-commands': Save,
    'lowres-nx': ArrowLeftRight,
    'code-errors': CircleAlert,
    'run-errors': TriangleAlert,
    colors: Palette,
    'memory-map': MapIcon,
    registers: Cpu,
    'data-formats': Binary,
    cycles: Gauge,
    'graphics-designer': Brush,
    'sound-composer': Music,
    'custom-tools': Wrench,
    debugger: Bug,
};

/**
 * @param {string} pageId The id of a topic or guide.
 * @returns {import('react').ElementType}
 */
export function getPageIcon(pageId) {
    return ICONS_BY_PAGE_ID[pageId] ?? BookOpen;
}
