import cs from './cs/translation.json';
import de from './de/translation.json';
import en from './en/translation.json';
import es from './es/translation.json';
import fr from './fr/translation.json';
import pl from './pl/translation.json';
import ro from './ro/translation.json';
import ru from './ru/translation.json';
import sk from './sk/translation.json';
import uk from './uk/translation.json';

export const translations = {cs, de, en, es, fr, pl, ro, ru, sk, uk};
