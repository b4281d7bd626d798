"""The text of the password reset mail. Every language but English is machine-translated."""

from typing import NamedTuple


class ResetMailTemplate(NamedTuple):
    subject: str
    instruction: str
    notice: str


RESET_MAIL_BY_LANGUAGE = {
    "en": ResetMailTemplate(
        "Your Greenpin password reset code",
        "Enter this code in Greenpin to set a new password:",
        "The code is valid for 15 minutes. If you did not ask for it, ignore this e-mail.",
    ),
    "sk": ResetMailTemplate(
        "Váš kód na obnovenie hesla v aplikácii Greenpin",
        "Zadajte tento kód v aplikácii Greenpin a nastavte si nové heslo:",
        "Kód platí 15 minút. Ak ste oň nežiadali, tento e-mail ignorujte.",
    ),
    "cs": ResetMailTemplate(
        "Váš kód pro obnovení hesla v aplikaci Greenpin",
        "Zadejte tento kód v aplikaci Greenpin a nastavte si nové heslo:",
        "Kód platí 15 minut. Pokud jste o něj nežádali, tento e-mail ignorujte.",
    ),
    "pl": ResetMailTemplate(
        "Twój kod do zresetowania hasła w Greenpin",
        "Wpisz ten kod w aplikacji Greenpin, aby ustawić nowe hasło:",
        "Kod jest ważny przez 15 minut. Jeśli to nie Twoja prośba, zignoruj tę wiadomość.",
    ),
    "es": ResetMailTemplate(
        "Tu código para restablecer la contraseña de Greenpin",
        "Introduce este código en Greenpin para crear una contraseña nueva:",
        "El código es válido durante 15 minutos. Si no lo has pedido, ignora este correo.",
    ),
    "de": ResetMailTemplate(
        "Dein Code zum Zurücksetzen des Greenpin-Passworts",
        "Gib diesen Code in Greenpin ein, um ein neues Passwort festzulegen:",
        "Der Code gilt 15 Minuten. Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail.",
    ),
    "fr": ResetMailTemplate(
        "Votre code de réinitialisation du mot de passe Greenpin",
        "Saisissez ce code dans Greenpin pour définir un nouveau mot de passe :",
        "Le code est valable 15 minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail.",
    ),
    "ru": ResetMailTemplate(
        "Ваш код для сброса пароля в Greenpin",
        "Введите этот код в Greenpin, чтобы задать новый пароль:",
        "Код действует 15 минут. Если вы его не запрашивали, проигнорируйте это письмо.",
    ),
    "ro": ResetMailTemplate(
        "Codul tău de resetare a parolei Greenpin",
        "Introdu acest cod în Greenpin pentru a seta o parolă nouă:",
        "Codul este valabil 15 minute. Dacă nu l-ai solicitat, ignoră acest e-mail.",
    ),
    "uk": ResetMailTemplate(
        "Ваш код для скидання пароля в Greenpin",
        "Введіть цей код у Greenpin, щоб установити новий пароль:",
        "Код дійсний 15 хвилин. Якщо ви його не запитували, проігноруйте цей лист.",
    ),
}
