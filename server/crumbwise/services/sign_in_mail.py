"""The email that carries a sign-in code. Languages other than English are machine-translated."""

from flask_mail import Message

from crumbwise.services.sign_in_codes import CODE_LIFETIME
from crumbwise.services.smtp import send_mail

SUBJECT_AND_BODY_BY_LANGUAGE = {
    "en": (
        "{code} is your Crumbwise code",
        "Enter this code in Crumbwise to sign in:\n\n{code}\n\n"
        "It works once, for {minutes} minutes. If you didn’t ask for it, ignore this email.",
    ),
    "fr": (
        "{code} est votre code Crumbwise",
        "Saisissez ce code dans Crumbwise pour vous connecter :\n\n{code}\n\n"
        "Il est valable une seule fois, pendant {minutes} minutes. "
        "Si vous ne l’avez pas demandé, ignorez cet e-mail.",
    ),
    "ar": (
        "رمزك في Crumbwise هو {code}",
        "أدخل هذا الرمز في Crumbwise لتسجيل الدخول:\n\n{code}\n\n"
        "الرمز صالح لمرة واحدة ولمدة {minutes} دقائق. إذا لم تطلبه، فتجاهل هذه الرسالة.",
    ),
    "es": (
        "{code} es tu código de Crumbwise",
        "Introduce este código en Crumbwise para iniciar sesión:\n\n{code}\n\n"
        "Sirve una sola vez, durante {minutes} minutos. Si no lo has pedido, ignora este correo.",
    ),
    "it": (
        "{code} è il tuo codice Crumbwise",
        "Inserisci questo codice in Crumbwise per accedere:\n\n{code}\n\n"
        "Vale una sola volta, per {minutes} minuti. Se non l’hai richiesto, ignora questa email.",
    ),
    "de": (
        "{code} ist dein Crumbwise-Code",
        "Gib diesen Code in Crumbwise ein, um dich anzumelden:\n\n{code}\n\n"
        "Er gilt einmalig für {minutes} Minuten. "
        "Falls du ihn nicht angefordert hast, ignoriere diese E-Mail.",
    ),
}


def send_code_mail(email: str, code: str, language: str) -> None:
    base_language = language.partition("-")[0].lower()
    subject, body = SUBJECT_AND_BODY_BY_LANGUAGE.get(
        base_language, SUBJECT_AND_BODY_BY_LANGUAGE["en"]
    )
    send_mail(
        Message(
            subject=subject.format(code=code),
            body=body.format(code=code, minutes=CODE_LIFETIME.seconds // 60),
            recipients=[email],
        )
    )
