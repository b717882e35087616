"""Usage, from server/: python -m training.speech DATA_DIRECTORY CACHE_DIRECTORY"""

import json
import warnings
from pathlib import Path

import click
from sklearn.exceptions import ConvergenceWarning
from threadpoolctl import threadpool_limits

from speakbound.scoring.speech.networks import COEFFICIENTS_DIRECTORY, Networks
from speakbound.scoring.speech.text_matching import match_text
from training.speech import ratings, verification
from training.speech.corpus import (
    RATED_VARIANTS,
    SENTENCE_VARIANTS,
    Clip,
    Variant,
    load_clips,
    load_utterances,
)
from training.speech.estimators import CrossValidatedNetworks
from training.speech.phoneme_classifier import train_phoneme_classifier
from training.speech.pronunciation import train_pronunciation
from training.speech.report import Figures, ValidationReport

DECIMAL_COUNT = 4


@click.command()
@click.argument("data_directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
@click.argument("cache_directory", type=click.Path(file_okay=False, path_type=Path))
def train_speech_scorer(data_directory: Path, cache_directory: Path) -> None:
    """Fit the coefficients on DATA_DIRECTORY/speechocean762 and print cross-validated figures.

    CACHE_DIRECTORY keeps recognition results. Empty it after changing segmentation or decoding.
    """
    # The number of epochs is fixed on purpose, as a regularizer.
    warnings.simplefilter("ignore", ConvergenceWarning)
    # The order of a parallel sum, and so each coefficient, would depend on the core count.
    threadpool_limits(limits=1)
    cache_directory.mkdir(parents=True, exist_ok=True)
    click.echo("Recognizing the clips that are not cached", err=True)
    utterances = load_utterances(data_directory / "speechocean762")
    clips = [
        clip for variant in Variant for clip in load_clips(utterances, variant, cache_directory)
    ]
    click.echo("Fitting the phoneme classifier", err=True)
    networks = CrossValidatedNetworks()
    train_phoneme_classifier(
        [clip for clip in clips if clip.variant in SENTENCE_VARIANTS], networks
    )
    click.echo("Fitting the scoring networks", err=True)
    figures = train_scoring_networks(clips, networks)
    write_coefficients(networks.final)
    for label, value in figures.items():
        click.echo(f"{value:7.3f}  {label}")


def train_scoring_networks(clips: list[Clip], networks: CrossValidatedNetworks) -> Figures:
    """Each stage is fitted on the held-out outputs of the stages before it."""
    transcriptions = verification.train_transcription(clips, networks)
    all_matches = {
        clip: match_text(clip.utterance.text, transcription)
        for clip, transcription in transcriptions.items()
        if transcription.evidence and clip.variant is not Variant.EXCERPT
    }
    rated = {clip: match for clip, match in all_matches.items() if clip.variant in RATED_VARIANTS}
    sentences = {clip: match for clip, match in rated.items() if clip.variant in SENTENCE_VARIANTS}
    wrong_matches = verification.match_wrong_texts(sentences)
    verification.train_text_verifier(sentences, wrong_matches, networks)
    deviation_examples = verification.train_deviation_detector(sentences, networks)
    scored_words = ratings.train_word_scores(rated, networks)
    train_pronunciation(scored_words, rated, networks)

    report = ValidationReport(networks, transcriptions, scored_words)
    return (
        report.measure_pronunciation()
        | report.measure_flagged_words()
        | report.measure_confidence()
        | report.measure_corrections(all_matches)
        | report.measure_acceptance(all_matches, wrong_matches)
        | report.measure_deviations(deviation_examples)
    )


def write_coefficients(networks: Networks) -> None:
    for name, network in networks.items():
        coefficients = {
            field_name: [layer.astype(float).round(DECIMAL_COUNT).tolist() for layer in layers]
            for field_name, layers in vars(network).items()
        }
        text = json.dumps(coefficients, separators=(",", ":"))
        (COEFFICIENTS_DIRECTORY / f"{name}.json").write_text(f"{text}\n", encoding="utf-8")


if __name__ == "__main__":
    train_speech_scorer()
