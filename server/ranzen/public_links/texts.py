"""The texts and number formats of the link page."""

from datetime import date

from ranzen.accounts.models import Language

TEXTS = {
    Language.GERMAN: {
        "open_in_app": "In der App öffnen",
        "download": "Herunterladen",
        "download_all": "Alles herunterladen",
        "download_named": "{name} herunterladen",
        "view_only": "Nur ansehen",
        "valid_until": "Gültig bis {date}",
        "location": "Ordnerpfad",
        "folder": "Ordner",
        "empty_folder": "Dieser Ordner ist leer.",
        "next_page": "Weitere Dateien",
        "preview": "Vorschau von {name}",
        "preview_loading": "Die Vorschau wird geladen …",
        "no_preview": "Für diese Datei gibt es keine Vorschau.",
        "no_preview_download": "Lade sie herunter, um sie zu öffnen.",
        "no_preview_view": "Bitte die Person, die den Link geschickt hat, um einen Download-Link.",
        "preview_pending": "Die Vorschau wird vorbereitet. Sie erscheint hier von selbst.",
        "preview_withheld": (
            "Diese Datei wird nicht angezeigt, weil sich verborgene Angaben wie Name oder"
            " Aufnahmeort nicht aus ihr entfernen lassen."
        ),
        "truncated": "Die Vorschau zeigt nur den Anfang der Datei.",
        "password_title": "Dieser Link ist geschützt",
        "password_message": "Gib das Passwort ein, das du zu diesem Link bekommen hast.",
        "password": "Passwort",
        "open": "Öffnen",
        "wrong_password": "Das Passwort stimmt nicht. Verbleibende Versuche:\xa0{count}",
        "locked_title": "Dieser Link ist vorübergehend gesperrt",
        "locked_message": "Das Passwort war zu oft falsch. Versuch es in {minutes} Min. wieder.",
        "retry": "Erneut versuchen",
        "unavailable_title": "Dieser Link ist nicht mehr verfügbar.",
        "unavailable_message": "Bitte die Person, die ihn geschickt hat, um einen neuen Link.",
        "missing_title": "Das gibt es hier nicht mehr",
        "missing_message": "Es wurde verschoben oder gelöscht.",
        "back_to_start": "Zur Freigabe",
        "error_title": "Das hat nicht geklappt",
        "error_message": "Versuch es gleich noch einmal.",
        "privacy": "Datenschutz",
        "legal": "Impressum",
    },
    Language.ENGLISH: {
        "open_in_app": "Open in app",
        "download": "Download",
        "download_all": "Download all",
        "download_named": "Download {name}",
        "view_only": "View only",
        "valid_until": "Valid until {date}",
        "location": "Folder path",
        "folder": "Folder",
        "empty_folder": "This folder is empty.",
        "next_page": "More files",
        "preview": "Preview of {name}",
        "preview_loading": "Loading the preview…",
        "no_preview": "There is no preview for this file.",
        "no_preview_download": "Download it to open it.",
        "no_preview_view": "Ask the person who sent the link for a download link.",
        "preview_pending": "The preview is being prepared. It will appear here by itself.",
        "preview_withheld": (
            "This file is not shown, because hidden details such as a name or location cannot be"
            " removed from it."
        ),
        "truncated": "The preview shows only the beginning of the file.",
        "password_title": "This link is protected",
        "password_message": "Enter the password that you received for this link.",
        "password": "Password",
        "open": "Open",
        "wrong_password": "The password is wrong. Attempts left: {count}",
        "locked_title": "This link is locked for now",
        "locked_message": "The password was wrong too often. Try again in {minutes} min.",
        "retry": "Try again",
        "unavailable_title": "This link is no longer available.",
        "unavailable_message": "Ask the person who sent it for a new link.",
        "missing_title": "This is no longer here",
        "missing_message": "It was moved or deleted.",
        "back_to_start": "Back to the share",
        "error_title": "That did not work",
        "error_message": "Try again in a moment.",
        "privacy": "Privacy",
        "legal": "Legal notice",
    },
}
BYTE_UNITS = ("B", "kB", "MB", "GB")


def format_byte_count(byte_count: int, language: Language) -> str:
    exponent = min((len(str(byte_count)) - 1) // 3, len(BYTE_UNITS) - 1)
    text = f"{round(byte_count / 1000**exponent, 1):g} {BYTE_UNITS[exponent]}"
    return text.replace(".", ",") if language is Language.GERMAN else text


def format_date(day: date, language: Language) -> str:
    return f"{day:%d.%m.%Y}" if language is Language.GERMAN else f"{day.day} {day:%b %Y}"
