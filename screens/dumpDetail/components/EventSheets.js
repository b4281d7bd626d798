import DeleteEventSheet from './DeleteEventSheet';
import EventMenuSheet from './EventMenuSheet';
import FlagEventSheet from './FlagEventSheet';

/**
 * An event's menu and the sheets that it leads to. Each is open while it receives an event.
 *
 * @param {{sheet: ?{name: 'menu' | 'delete' | 'flag', event: object}}} props
 */
const EventSheets = ({dump, sheet, onChange}) => {
    const getEvent = name => (sheet?.name === name ? sheet.event : null);
    const handleClose = () => onChange(null);
    return (
        <>
            <EventMenuSheet
                event={getEvent('menu')}
                onDelete={() => onChange({...sheet, name: 'delete'})}
                onFlag={() => onChange({...sheet, name: 'flag'})}
                onClose={handleClose}
            />
            <DeleteEventSheet dump={dump} event={getEvent('delete')} onClose={handleClose} />
            <FlagEventSheet event={getEvent('flag')} onClose={handleClose} />
        </>
    );
};

export default EventSheets;
