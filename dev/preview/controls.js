/** Form controls, each bound to one field of the simulator's state. */

import {createContext, useContext, useSyncExternalStore} from 'react';

export const SimulatorContext = createContext(null);

const useSimulatorField = name => {
    const simulator = useContext(SimulatorContext);
    const value = useSyncExternalStore(
        listener => simulator.subscribe([name], listener),
        () => simulator.getState()[name]
    );
    return [value, nextValue => simulator.setState({[name]: nextValue})];
};

export const SwitchControl = ({name, label}) => {
    const [isChecked, setIsChecked] = useSimulatorField(name);
    return (
        <label>
            {label}
            <input
                type="checkbox"
                checked={isChecked}
                onChange={event => setIsChecked(event.target.checked)}
            />
        </label>
    );
};

export const SelectControl = ({name, label, options}) => {
    const [value, setValue] = useSimulatorField(name);
    return (
        <label>
            {label}
            <select value={value} onChange={event => setValue(event.target.value)}>
                {options.map(option => (
                    <option key={option}>{option}</option>
                ))}
            </select>
        </label>
    );
};

export const NumberControl = ({name, label, ...inputProps}) => {
    const [value, setValue] = useSimulatorField(name);
    const handleChange = ({target}) => {
        if (target.validity.valid) {
            setValue(target.valueAsNumber);
        }
    };
    return (
        <label>
            {label}
            <input
                type="number"
                step="any"
                required
                defaultValue={value}
                onChange={handleChange}
                {...inputProps}
            />
        </label>
    );
};
